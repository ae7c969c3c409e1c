import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../common/theme';
import type { Crew } from '../../hooks/account/useCrew';
import { useLeaveCompany } from '../../hooks/account/useLeaveCompany';
import { useSignOut } from '../../hooks/account/useSignOut';
import { Column } from '../ui/Column';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { AccountErrorBanner } from './AccountErrorBanner';

export function AccountActions({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut(crew);
  const leaveCompany = useLeaveCompany(crew);

  return (
    <Column gap="sm" style={{ marginTop: SPACING.md }}>
      <AccountErrorBanner error={signOut.error ?? leaveCompany.error} />
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          hasChevron={false}
          onPress={() => signOut.mutate()}
        />
        <ListRow
          icon="account-remove-outline"
          title={t('account.leave.action')}
          titleColor="danger"
          description={leaveCompany.isPending ? t('account.leave.running') : undefined}
          hasChevron={false}
          onPress={() => leaveCompany.mutate()}
        />
      </ListGroup>
    </Column>
  );
}
