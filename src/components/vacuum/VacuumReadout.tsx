import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useEvacuation } from '../../hooks/measurement/useEvacuation';
import { ReadoutPanel } from '../ui/ReadoutPanel';
import { StatusLine, type StatusLineProps } from '../ui/StatusLine';
import { ValueWithUnit } from '../ui/ValueWithUnit';

export function VacuumReadout(): ReactElement {
  const { t } = useTranslation();
  const { formatValue, formatQuantity, getUnitSymbol } = useUnitFormatter();
  const { evacuation, sample } = useEvacuation();

  function getStatus(): StatusLineProps {
    const target = formatQuantity(evacuation.targetMicrons, 'vacuum');
    if (sample?.isStale) {
      return { icon: 'alert', color: 'readoutWarning', text: t('terms.provenance.stale') };
    }
    if (evacuation.decay) {
      return { icon: 'timer-outline', color: 'readoutTextSecondary', text: t('vacuum.testTitle') };
    }
    return sample && sample.valueSI <= evacuation.targetMicrons
      ? { icon: 'check-circle', color: 'readoutSuccess', text: t('vacuum.targetReached', { target }) }
      : { icon: 'arrow-down', color: 'readoutTextSecondary', text: t('vacuum.aboveTarget', { target }) };
  }

  return (
    <ReadoutPanel>
      <ValueWithUnit
        size="readout"
        valueText={sample ? formatValue(sample.valueSI, 'vacuum') : null}
        unitSymbol={getUnitSymbol('vacuum')}
        color={sample?.isStale ? 'readoutTextSecondary' : 'readoutText'}
        unitColor="readoutTextSecondary"
      />
      <StatusLine {...getStatus()} />
    </ReadoutPanel>
  );
}
