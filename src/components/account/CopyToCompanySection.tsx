import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingSet } from '../../../common/records/readingSet';
import { useSession } from '../../contexts/SessionContext';
import { useCopyToCompany } from '../../hooks/account/useCopyToCompany';
import type { AccountServices } from '../../services/session/accountServices';
import { Banner } from '../ui/Banner';
import { SaveErrorBanner } from '../ui/SaveErrorBanner';

/** Renders only for a signed-out set that a signed-in user views. */
export function CopyToCompanySection({ readingSet }: { readingSet: ReadingSet }): ReactElement | null {
  const { crew } = useSession();

  return crew && readingSet.companyId === null ? (
    <CopyBanner companyAccount={crew.account} readingSet={readingSet} />
  ) : null;
}

interface CopyBannerProps {
  companyAccount: AccountServices;
  readingSet: ReadingSet;
}

function CopyBanner({ companyAccount, readingSet }: CopyBannerProps): ReactElement {
  const { t } = useTranslation();
  const { hasCopy, copy } = useCopyToCompany(companyAccount, readingSet);

  if (copy.isError) {
    return <SaveErrorBanner onRetry={() => copy.mutate()} />;
  }
  return hasCopy ? (
    <Banner tone="success" message={t('account.copy.done')} />
  ) : (
    <Banner
      tone="primary"
      icon="lock-outline"
      message={t('account.copy.hint')}
      actions={[{ label: t('account.copy.action'), onPress: () => copy.mutate() }]}
    />
  );
}
