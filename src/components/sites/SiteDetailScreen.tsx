import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../common/records/site';
import { useAccount } from '../../contexts/AccountContext';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { deleteSite } from '../../services/sites/deleteSite';
import { EquipmentSection } from '../equipment/EquipmentSection';
import { PhotosSection } from '../photos/PhotosSection';
import { DeleteButton } from '../records/DeleteButton';
import { RecordLoader } from '../records/RecordLoader';
import { SiteReportsSection } from '../reports/SiteReportsSection';
import { PlannedJobsSection } from '../schedule/PlannedJobsSection';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { RecentReadingsSection } from '../work/RecentReadingsSection';
import { RecordHeading } from '../work/RecordHeading';
import { VisitActions } from '../work/VisitActions';
import { SitePinRow } from './SitePinRow';

export function SiteDetailScreen({ route }: RouteProps<'SiteDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="site" id={route.params.siteId} title={t('sites.site')}>
      {(site) => <SiteDetail site={site} />}
    </RecordLoader>
  );
}

function SiteDetail({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records } = useAccount();
  const canEdit = useIsSeatActive();
  const { id: siteId, name } = site;

  return (
    <Screen
      title={t('sites.site')}
      headerActions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('sites.edit')}
            onPress={() => navigation.navigate('SiteForm', { siteId })}
          />
        )
      }
      footer={<VisitActions site={site} equipmentId={null} />}
    >
      <RecordHeading name={name} details={site.address} />
      <ListGroup>
        <SitePinRow site={site} />
        {canEdit && (
          <ListRow
            icon="calendar-plus"
            title={t('schedule.addAtSite')}
            onPress={() => navigation.navigate('JobForm', { siteId })}
          />
        )}
      </ListGroup>
      <PlannedJobsSection siteId={siteId} />
      <EquipmentSection siteId={siteId} />
      <RecentReadingsSection filter={{ siteId }} />
      <PhotosSection parent={{ siteId }} />
      <SiteReportsSection siteId={siteId} />
      {canEdit && (
        <DeleteButton
          label={t('sites.delete.label')}
          confirmationTitle={t('sites.delete.title', { name })}
          confirmationMessage={t('sites.delete.message')}
          deleteRecord={() => deleteSite(records, siteId)}
        />
      )}
    </Screen>
  );
}
