import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refrigerant } from '../../services/refrigerants/refrigerants';
import { SafetyClassBadge } from '../refrigerants/SafetyClassBadge';
import { ListRow } from '../ui/ListRow';

interface SafetyClassRowProps {
  refrigerant: Refrigerant;
  onPress?: () => void;
}

export function SafetyClassRow({ refrigerant, onPress }: SafetyClassRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      title={t(`pt.safetyClasses.${refrigerant.safetyClass}.name`)}
      description={t(`pt.safetyClasses.${refrigerant.safetyClass}.summary`)}
      accessory={<SafetyClassBadge refrigerantId={refrigerant.id} />}
      onPress={onPress}
    />
  );
}
