import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { RecordLoader } from '../records/RecordLoader';
import { SiteForm } from './SiteForm';

export function SiteFormScreen({ route: { params } }: RouteProps<'SiteForm'>): ReactElement {
  const { t } = useTranslation();
  if (!params) {
    return <SiteForm />;
  }
  return (
    <RecordLoader entity="site" id={params.siteId} title={t('sites.edit')}>
      {(site) => <SiteForm site={site} />}
    </RecordLoader>
  );
}
