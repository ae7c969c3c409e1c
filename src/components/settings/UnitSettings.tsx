import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unitPreferencesSchema } from '../../../common/units/units';
import { useServices } from '../../contexts/ServicesContext';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

export function UnitSettings(): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useServices();
  const { units } = useUnitFormatter();

  return (
    <>
      <Section title={t('settings.units')}>
        <SegmentedControl
          options={unitPreferencesSchema.shape.unitSystem.options}
          value={units.unitSystem}
          getLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
          onChange={settingsStore.setUnitSystem}
        />
      </Section>
      <Section title={t('settings.pressureUnit')}>
        <SegmentedControl
          options={unitPreferencesSchema.shape.pressureUnit.options}
          value={units.pressureUnit}
          getLabel={(pressureUnit) => pressureUnit}
          onChange={settingsStore.setPressureUnit}
        />
      </Section>
    </>
  );
}
