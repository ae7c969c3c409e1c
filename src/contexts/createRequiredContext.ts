import { createContext, useContext, type Provider } from 'react';

/** Returns a provider and a hook. The hook throws when it is called outside the provider. */
export function createRequiredContext<TValue>(contextName: string): [Provider<TValue | null>, () => TValue] {
  const context = createContext<TValue | null>(null);
  context.displayName = contextName;

  function useRequiredContext(): TValue {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${contextName} was read outside its provider`);
    }
    return value;
  }

  return [context.Provider, useRequiredContext];
}
