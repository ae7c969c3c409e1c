import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { AccountServices } from '../services/session/accountServices';
import { createRequiredContext } from './createRequiredContext';

const [AccountServicesProvider, useAccount] = createRequiredContext<AccountServices>('AccountContext');

export { useAccount };

interface AccountProviderProps {
  account: AccountServices;
  children: ReactNode;
}

/** Selects the account whose records `children` read and write. */
export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  return (
    <AccountServicesProvider value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountServicesProvider>
  );
}
