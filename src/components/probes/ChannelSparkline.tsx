import { memo, type ReactElement } from 'react';
import type { Slot } from '../../../common/measurement/slots';
import { getSparklinePoints } from '../../../common/sparkline';
import { useProbes } from '../../hooks/probes/useProbes';
import { Sparkline } from './Sparkline';

interface ChannelSparklineProps {
  channelId: string;
  slot: Slot;
}

/** Memoized because its tile renders on every sample, and the trend gains a point only every 2 s. */
export const ChannelSparkline = memo(function ChannelSparkline({
  channelId,
  slot,
}: ChannelSparklineProps): ReactElement {
  const trend = useProbes((state) => state.readings[channelId]?.trend);

  return <Sparkline points={getSparklinePoints(trend ?? [], slot)} slot={slot} />;
});
