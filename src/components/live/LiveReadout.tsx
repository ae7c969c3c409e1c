import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SystemSetup } from '../../../common/measurement/systemSetup';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useLiveEvaluation } from '../../hooks/measurement/useLiveEvaluation';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { formatSaturation } from '../../services/i18n/formatSaturation';
import { selectCoilSamples } from '../../services/measurement/selectors';
import { SteadyStateIndicator } from '../probes/SteadyStateIndicator';
import { Grid } from '../ui/Grid';
import { ReadoutPanel } from '../ui/ReadoutPanel';
import { StatusLine } from '../ui/StatusLine';
import { ReadoutValue } from './ReadoutValue';

interface LiveReadoutProps {
  setup: SystemSetup;
  coilIndex: number;
}

export function LiveReadout({ setup, coilIndex }: LiveReadoutProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const samples = useMeasurement((state) => selectCoilSamples(state, coilIndex));
  const { signals, targetSuperheatK } = useLiveEvaluation(setup, coilIndex);

  function getCaption(slot: 'suction_pressure' | 'liquid_pressure'): string {
    const valueSI = samples[slot]?.isStale ? undefined : samples[slot]?.valueSI;
    return formatSaturation(t, formatter, setup, slot, valueSI) ?? t(`measure.live.needsPressure.${slot}`);
  }

  return (
    <ReadoutPanel>
      <Grid>
        <ReadoutValue
          label={t('terms.superheat')}
          valueK={signals.superheatK}
          caption={getCaption('suction_pressure')}
        />
        <ReadoutValue
          label={t('terms.subcooling')}
          valueK={signals.subcoolingK}
          caption={getCaption('liquid_pressure')}
        />
      </Grid>
      {targetSuperheatK !== null && (
        <StatusLine
          color="readoutText"
          text={t('measure.live.targetSuperheat', {
            target: formatter.formatQuantity(targetSuperheatK, 'temperature_difference'),
          })}
        />
      )}
      <SteadyStateIndicator coilIndex={coilIndex} />
    </ReadoutPanel>
  );
}
