import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../common/text';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { EfficiencyClassRow } from './EfficiencyClassRow';
import type { SetupFieldProps } from './setupFieldProps';

/** The optional details that apply to one unit only. */
export function OptionalSetupFields({ setup, onChange }: SetupFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('measure.setup.unitDetails')}>
      <TextField
        label={t('measure.setup.label')}
        isLabelHidden
        placeholder={t('measure.setup.labelPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        value={setup.label}
        onChangeText={(label) => onChange({ label })}
      />
      {setup.systemType !== 'refrigeration' && (
        <ListGroup>
          <EfficiencyClassRow
            efficiencyClass={setup.efficiencyClass}
            onChange={(efficiencyClass) => onChange({ efficiencyClass })}
          />
          <SwitchRow
            title={t('measure.setup.inverter')}
            description={t('measure.setup.inverterHint')}
            isOn={setup.isInverterOutsideTestMode}
            onChange={(isInverterOutsideTestMode) => onChange({ isInverterOutsideTestMode })}
          />
        </ListGroup>
      )}
    </Section>
  );
}
