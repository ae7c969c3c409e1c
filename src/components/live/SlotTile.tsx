import type { ReactElement } from 'react';
import { SLOT_QUANTITIES } from '../../../common/measurement/slots';
import { useUnitFormatter } from '../../hooks/app/useUnitFormatter';
import { useMeasurement } from '../../hooks/measurement/useMeasurement';
import { selectAssignedChannelId, selectSample } from '../../services/measurement/selectors';
import type { SlotAddress } from '../../services/measurement/slotAddress';
import { ChannelSparkline } from '../probes/ChannelSparkline';
import { SlotCard } from './SlotCard';
import { SlotSource } from './SlotSource';

interface SlotTileProps extends SlotAddress {
  onPress: () => void;
}

export function SlotTile({ coilIndex, slot, onPress }: SlotTileProps): ReactElement {
  const { formatValue, formatNominalValue } = useUnitFormatter();
  const sample = useMeasurement((state) => selectSample(state, { coilIndex, slot }));
  const channelId = useMeasurement((state) => selectAssignedChannelId(state, { coilIndex, slot }));
  const formatSample = sample?.source === 'manual' ? formatNominalValue : formatValue;

  return (
    <SlotCard
      slot={slot}
      valueText={sample ? formatSample(sample.valueSI, SLOT_QUANTITIES[slot]) : null}
      isStale={sample?.isStale ?? false}
      sparkline={channelId !== undefined && <ChannelSparkline channelId={channelId} slot={slot} />}
      onPress={onPress}
    >
      <SlotSource sample={sample} channelId={channelId} />
    </SlotCard>
  );
}
