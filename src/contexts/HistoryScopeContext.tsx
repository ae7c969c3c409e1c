import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import type { AccountServices } from '../services/session/accountServices';
import { AccountProvider } from './AccountContext';
import { useSession } from './SessionContext';

export const HISTORY_SCOPES = ['company', 'local'] as const;
type HistoryScope = (typeof HISTORY_SCOPES)[number];

interface HistoryScopeSelection {
  scope: HistoryScope;
  setScope: (scope: HistoryScope) => void;
}

const HistoryScopeContext = createContext<HistoryScopeSelection | null>(null);

/** null while signed out and outside the History tab, where there is nothing to select. */
export function useHistoryScope(): HistoryScopeSelection | null {
  return useContext(HistoryScopeContext);
}

/** Lets a signed-in user point `children` at the signed-out account. Each sign-in starts with the company. */
export function HistoryScopeProvider({ children }: { children: ReactNode }): ReactElement {
  const { account, localAccount, crew } = useSession();
  const [selection, setSelection] = useState<{ account: AccountServices; scope: HistoryScope }>();
  const scope = selection?.account === account ? selection.scope : 'company';
  const setScope = (nextScope: HistoryScope): void => setSelection({ account, scope: nextScope });

  return (
    <HistoryScopeContext value={crew && { scope, setScope }}>
      <AccountProvider account={scope === 'local' ? localAccount : account}>{children}</AccountProvider>
    </HistoryScopeContext>
  );
}
