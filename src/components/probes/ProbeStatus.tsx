import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../common/theme';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { formatBattery } from '../../services/i18n/formatProbe';
import { isValidated } from '../../services/probes/allowList';
import type { Probe, SignalStrength } from '../../services/probes/probeStore';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';

const LOW_BATTERY_PERCENT = 15;

const SIGNAL_ICONS: Record<SignalStrength, IconName> = {
  weak: 'signal-cellular-1',
  fair: 'signal-cellular-2',
  strong: 'signal-cellular-3',
};

/** Signal, battery and validated mark, shown only while the probe's packets are received. */
export function ProbeStatus({ probe }: { probe: Probe }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const { linkState, signalStrength, battery } = probe;
  const isBatteryLow = battery && 'percent' in battery && battery.percent <= LOW_BATTERY_PERCENT;

  if (linkState === 'scanning' || linkState === 'retrying' || linkState === 'lost') {
    return null;
  }
  return (
    <Row wrap style={{ columnGap: SPACING.md, rowGap: SPACING.xs }}>
      {signalStrength && (
        <StatusLine
          icon={SIGNAL_ICONS[signalStrength]}
          text={t(`probes.signalStrengths.${signalStrength}`)}
        />
      )}
      {battery && (
        <StatusLine
          icon={isBatteryLow ? 'battery-alert' : 'battery'}
          color={isBatteryLow ? 'warning' : undefined}
          text={formatBattery(t, formatter, battery)}
        />
      )}
      {isValidated(probe) && (
        <StatusLine icon="check-decagram" iconColor="success" text={t('probes.detail.validated.title')} />
      )}
    </Row>
  );
}
