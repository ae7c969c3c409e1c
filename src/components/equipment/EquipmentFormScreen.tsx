import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../hooks/app/useAppNavigation';
import { createEquipmentValues } from '../../services/equipment/equipmentForm';
import { RecordLoader } from '../records/RecordLoader';
import { EquipmentForm } from './EquipmentForm';

export function EquipmentFormScreen({ route: { params } }: RouteProps<'EquipmentForm'>): ReactElement {
  const { t } = useTranslation();
  if ('siteId' in params) {
    return <EquipmentForm equipmentId={null} defaultValues={createEquipmentValues(params.siteId)} />;
  }
  return (
    <RecordLoader entity="equipment" id={params.equipmentId} title={t('equipment.edit')}>
      {(equipment) => <EquipmentForm equipmentId={equipment.id} defaultValues={equipment} />}
    </RecordLoader>
  );
}
