import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Equipment, EquipmentKind } from '../../../common/records/equipment';
import { joinParts } from '../../services/i18n/joinParts';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const KIND_ICONS: Record<EquipmentKind, IconName> = {
  air_conditioner: 'snowflake',
  heat_pump: 'heat-pump-outline',
  rooftop_unit: 'hvac',
  mini_split: 'air-conditioner',
  refrigeration: 'fridge-industrial-outline',
};

interface EquipmentListRowProps {
  equipment: Equipment;
  onPress: () => void;
}

export function EquipmentListRow({ equipment, onPress }: EquipmentListRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, kind, refrigerantId, metering } = equipment;

  return (
    <ListRow
      icon={KIND_ICONS[kind]}
      title={name}
      description={joinParts([
        t(`equipment.kinds.${kind}`),
        refrigerantId,
        t(`terms.shortMetering.${metering}`),
      ])}
      onPress={onPress}
    />
  );
}
