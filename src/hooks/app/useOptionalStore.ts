import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

const EMPTY_STORE = createStore(() => null);

/** Subscribes to `store`. Returns null without one. */
export function useOptionalStore<TState>(store: StoreApi<TState> | undefined): TState | null {
  return useStore(store ?? EMPTY_STORE);
}
