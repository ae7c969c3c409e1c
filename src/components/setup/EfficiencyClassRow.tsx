import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { efficiencyClassSchema, type EfficiencyClass } from '../../../common/measurement/systemSetup';
import { OptionRow } from '../ui/OptionRow';

interface EfficiencyClassRowProps {
  efficiencyClass: EfficiencyClass | null;
  onChange: (efficiencyClass: EfficiencyClass | null) => void;
}

export function EfficiencyClassRow({ efficiencyClass, onChange }: EfficiencyClassRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <OptionRow
      title={t('measure.setup.efficiencyClass')}
      description={t('measure.setup.efficiencyHint')}
      options={[null, ...efficiencyClassSchema.options]}
      value={efficiencyClass}
      getLabel={(option) => t(`terms.efficiencyClasses.${option ?? 'unknown'}`)}
      onChange={onChange}
    />
  );
}
