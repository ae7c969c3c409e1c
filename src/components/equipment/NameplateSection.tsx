import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Equipment } from '../../../common/records/equipment';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { listTargetFields } from '../../services/equipment/equipmentSetup';
import { SafetyClassBadge } from '../refrigerants/SafetyClassBadge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { IDENTITY_FIELDS } from './identityFields';

export function NameplateSection({ equipment }: { equipment: Equipment }): ReactElement {
  const { t } = useTranslation();
  const { formatNominalQuantity } = useUnitFormatter();
  const { refrigerantId, metering, efficiencyClass } = equipment;
  const formatTarget = (targetK: number | null): string =>
    targetK === null ? t('measure.setup.notSet') : formatNominalQuantity(targetK, 'temperature_difference');

  return (
    <Section title={t('equipment.nameplate')}>
      <ListGroup>
        <ListRow
          title={t('measure.setup.refrigerant')}
          value={refrigerantId}
          accessory={<SafetyClassBadge refrigerantId={refrigerantId} />}
        />
        <ListRow title={t('measure.setup.metering')} value={t(`terms.metering.${metering}`)} />
        {listTargetFields(equipment).map((field) => (
          <ListRow
            key={field}
            title={t(`equipment.fields.${field}`)}
            value={formatTarget(equipment[field])}
          />
        ))}
        {efficiencyClass && (
          <ListRow
            title={t('measure.setup.efficiencyClass')}
            value={t(`terms.efficiencyClasses.${efficiencyClass}`)}
          />
        )}
        {IDENTITY_FIELDS.filter((field) => equipment[field] !== '').map((field) => (
          <ListRow key={field} title={t(`equipment.fields.${field}`)} value={equipment[field]} />
        ))}
      </ListGroup>
    </Section>
  );
}
