import { INPUT_LIMITS } from '../../../common/measurement/slots';
import { isInRange } from '../../../common/range';
import { CHANNEL_QUANTITIES } from './channels';
import type { Battery, ChannelValues, ProbeUpdate } from './drivers/probeDriver';
import { STALE_TIMEOUT_MS } from './linkTiming';
import {
  listProbeChannels,
  updateProbe,
  type ChannelReading,
  type Probe,
  type ProbeStore,
  type SignalStrength,
} from './probeStore';
import { appendTrendPoint } from './trend';

const MIN_STRONG_RSSI_DBM = -67;
const MIN_FAIR_RSSI_DBM = -82;

export function getSignalStrength(rssiDbm: number | null): SignalStrength | undefined {
  // iOS reports 127 when the value is unavailable.
  if (rssiDbm === null || rssiDbm >= 0) {
    return undefined;
  }
  if (rssiDbm >= MIN_STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssiDbm >= MIN_FAIR_RSSI_DBM ? 'fair' : 'weak';
}

function isPlausibleBattery(battery: Battery): boolean {
  return 'percent' in battery ? isInRange(battery.percent, { min: 0, max: 100 }) : battery.millivolts > 0;
}

export interface UpdateRecorder {
  recordUpdate: (update: ProbeUpdate) => void;
  markAllStale: () => void;
}

/**
 * Writes one probe's updates to the store, after the range check. Staleness is per channel, because a channel
 * can stop reporting (an unplugged clamp) while its probe keeps sending.
 */
export function createUpdateRecorder(store: ProbeStore, probeId: string): UpdateRecorder {
  const staleTimeouts = new Map<string, ReturnType<typeof setTimeout>>();

  function putReading(channelId: string, reading: ChannelReading): void {
    store.setState(({ readings }) => ({ readings: { ...readings, [channelId]: reading } }));
  }

  function markStale(channelId: string): void {
    clearTimeout(staleTimeouts.get(channelId));
    const reading = store.getState().readings[channelId];
    if (reading && !reading.isStale) {
      putReading(channelId, { ...reading, isStale: true });
    }
  }

  function recordValue(channelId: string, valueSI: number): void {
    clearTimeout(staleTimeouts.get(channelId));
    const staleTimeout = setTimeout(() => markStale(channelId), STALE_TIMEOUT_MS);
    staleTimeouts.set(channelId, staleTimeout);

    const capturedAtMs = Date.now();
    const previousTrend = store.getState().readings[channelId]?.trend ?? [];
    const trend = appendTrendPoint(previousTrend, { timeMs: capturedAtMs, value: valueSI });
    putReading(channelId, { valueSI, capturedAtMs, isStale: false, trend });
  }

  function recordValues(probe: Probe, values: ChannelValues): void {
    for (const { channelId, channel } of listProbeChannels(probe)) {
      const valueSI = values[channel.key];
      if (typeof valueSI === 'number' && isInRange(valueSI, INPUT_LIMITS[CHANNEL_QUANTITIES[channel.kind]])) {
        recordValue(channelId, valueSI);
      } else if (valueSI !== undefined) {
        markStale(channelId);
      }
    }
  }

  return {
    recordUpdate({ values, battery, rssiDbm, ...identity }) {
      const probe = store.getState().probes[probeId];
      if (!probe) {
        return;
      }
      updateProbe(store, probeId, {
        ...identity,
        ...(battery && isPlausibleBattery(battery) && { battery }),
        ...(rssiDbm !== undefined && { signalStrength: getSignalStrength(rssiDbm) }),
      });
      recordValues(probe, values ?? {});
    },
    markAllStale: () => [...staleTimeouts.keys()].forEach(markStale),
  };
}
