import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useRecord } from '../../hooks/records/useRecord';
import { useAssigneeName } from '../../hooks/schedule/useAssigneeName';
import type { ScheduleEntry } from '../../services/schedule/listJobs';
import { EquipmentListRow } from '../equipment/EquipmentListRow';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';
import { Text } from '../ui/Text';
import { JobStatusBadge } from './JobStatusBadge';

/** The job's description, and links to its site and unit. */
export function JobSummary({ job, site }: ScheduleEntry): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: equipment } = useRecord('equipment', job.equipmentId);
  const assigneeName = useAssigneeName(job);

  return (
    <>
      <Card>
        <Row justify="space-between">
          <StatusLine icon="account-outline" text={assigneeName} />
          <JobStatusBadge status={job.status} />
        </Row>
        {job.description ? <Text size="subtitle">{job.description}</Text> : null}
      </Card>
      {site && (
        <ListGroup>
          <ListRow
            icon="map-marker-outline"
            title={site.deleted ? t('work.removedName', { name: site.name }) : site.name}
            description={site.address}
            onPress={site.deleted ? undefined : () => navigation.navigate('SiteDetail', { siteId: site.id })}
          />
          {equipment && (
            <EquipmentListRow
              equipment={equipment}
              onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
