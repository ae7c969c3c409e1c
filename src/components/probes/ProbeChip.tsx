import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useProbes } from '../../hooks/probes/useProbes';
import { formatChannelName } from '../../services/i18n/formatProbe';
import { joinParts } from '../../services/i18n/joinParts';
import { CHANNEL_QUANTITIES } from '../../services/probes/channels';
import { getLiveValueSI, type ProbeChannel } from '../../services/probes/probeStore';
import { Chip } from '../ui/Chip';

interface ProbeChipProps {
  probeChannel: ProbeChannel;
  isSelected: boolean;
  onPress: () => void;
}

/** A channel with its current value. One that has none is shown only while it is selected. */
export function ProbeChip({ probeChannel, isSelected, onPress }: ProbeChipProps): ReactElement | null {
  const { channelId, channel, probe } = probeChannel;
  const { t } = useTranslation();
  const { formatValue } = useUnitFormatter();
  const valueSI = useProbes((state) => getLiveValueSI(state, channelId));

  if (valueSI === undefined && !isSelected) {
    return null;
  }
  const valueText =
    valueSI === undefined
      ? t(`probes.noValueReasons.${probe.linkState}`)
      : formatValue(valueSI, CHANNEL_QUANTITIES[channel.kind]);
  const label = joinParts([formatChannelName(t, probe.name, probeChannel), valueText]);
  return <Chip icon="bluetooth" label={label} isSelected={isSelected} onPress={onPress} />;
}
