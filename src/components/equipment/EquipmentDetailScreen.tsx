import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Equipment } from '../../../common/records/equipment';
import { useAccount } from '../../contexts/AccountContext';
import { useIsSeatActive } from '../../hooks/account/useCrew';
import { useAppNavigation, type RouteProps } from '../../hooks/app/useAppNavigation';
import { useEquipmentTrends } from '../../hooks/equipment/useEquipmentTrends';
import { useRecordName } from '../../hooks/records/useRecordName';
import { joinParts } from '../../services/i18n/joinParts';
import { DeleteButton } from '../records/DeleteButton';
import { RecordLoader } from '../records/RecordLoader';
import { IconButton } from '../ui/IconButton';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { RecentReadingsSection } from '../work/RecentReadingsSection';
import { RecordHeading } from '../work/RecordHeading';
import { StartReadingsButton } from '../work/StartReadingsButton';
import { NameplateSection } from './NameplateSection';
import { TrendSection } from './TrendSection';

export function EquipmentDetailScreen({ route }: RouteProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="equipment" id={route.params.equipmentId} title={t('equipment.title')}>
      {(equipment) => <EquipmentDetail equipment={equipment} />}
    </RecordLoader>
  );
}

function EquipmentDetail({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { records } = useAccount();
  const canEdit = useIsSeatActive();
  const { id: equipmentId, siteId, name } = equipment;
  const siteName = useRecordName('site', siteId);
  const trends = useEquipmentTrends(equipmentId);

  return (
    <Screen
      title={t('equipment.title')}
      headerActions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('equipment.edit')}
            onPress={() => navigation.navigate('EquipmentForm', { equipmentId })}
          />
        )
      }
      footer={<StartReadingsButton siteId={siteId} equipmentId={equipmentId} />}
    >
      <RecordHeading name={name} details={joinParts([t(`equipment.kinds.${equipment.kind}`), siteName])} />
      <QueryContent query={trends}>
        {(equipmentTrends) =>
          equipmentTrends.map((trend) => <TrendSection key={trend.readingSets[0].id} trend={trend} />)
        }
      </QueryContent>
      <NameplateSection equipment={equipment} />
      <RecentReadingsSection filter={{ equipmentId }} />
      {canEdit && (
        <DeleteButton
          label={t('equipment.delete.label')}
          confirmationTitle={t('equipment.delete.title', { name })}
          confirmationMessage={t('equipment.delete.message')}
          deleteRecord={() => records.remove('equipment', equipmentId)}
        />
      )}
    </Screen>
  );
}
