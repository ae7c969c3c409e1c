import type { Sample } from '../../../common/measurement/reading';
import type { Slot } from '../../../common/measurement/slots';
import {
  MAX_SHARED_TREND_POINT_COUNT,
  type SharedCoil,
  type SharedSample,
  type SharedSignals,
  type SharedSlot,
  type ShareFrame,
} from '../../../common/sharing/frame';
import { calculateCoilSignals } from '../measurement/liveSignals';
import { FIRST_COIL_INDEX, type MeasurementDraft } from '../measurement/measurementDraft';
import {
  selectAssignedChannelId,
  selectHumiditySlot,
  selectIsSteadyState,
  selectSample,
} from '../measurement/selectors';
import { AIR_SLOTS, getEntryOrder } from '../measurement/slotAddress';
import type { ProbeState } from '../probes/probeStore';
import type { TrendPoint } from '../probes/trend';

/** Keeps every nth point, counted from the latest, to save mobile data. */
function downsampleTrend(trend: readonly TrendPoint[]): SharedSample['trend'] {
  const step = Math.ceil(trend.length / MAX_SHARED_TREND_POINT_COUNT);
  const points = trend.filter((_point, index) => (trend.length - 1 - index) % step === 0);
  const startMs = points[0]?.timeMs ?? 0;
  return points.map(({ timeMs, value }) => [Math.round((timeMs - startMs) / 1000), Number(value.toFixed(2))]);
}

function getSampleStatus({ source, isStale }: Sample, isAssigned: boolean): SharedSample['status'] {
  if (source === 'manual') {
    return 'manual';
  }
  if (isStale) {
    return 'stale';
  }
  return isAssigned ? 'streaming' : 'held';
}

function createSharedSignals(draft: MeasurementDraft, coilIndex: number): SharedSignals {
  const isSteadyState = selectIsSteadyState({ draft }, coilIndex);
  const { superheatK, subcoolingK, saturatedSuctionC, saturatedLiquidC } = calculateCoilSignals(
    draft,
    coilIndex,
  );
  return { superheatK, subcoolingK, saturatedSuctionC, saturatedLiquidC, isSteadyState };
}

/** Copies each field by name, so that no customer detail of `draft` leaves the phone. */
export function createShareFrame(
  draft: MeasurementDraft,
  channelReadings: ProbeState['readings'],
  nowMs: number,
): ShareFrame {
  const { refrigerantId, systemType, metering } = draft.setup;
  const isEvacuation = draft.kind === 'vacuum';
  const entrySlots = isEvacuation ? [] : getEntryOrder(selectHumiditySlot({ draft }));

  function createSharedSlot(coilIndex: number, slot: Slot): SharedSlot {
    const sample = selectSample({ draft }, { coilIndex, slot });
    if (!sample) {
      return { slot, sample: null };
    }
    const channelId = selectAssignedChannelId({ draft }, { coilIndex, slot });
    return {
      slot,
      sample: {
        valueSI: sample.valueSI,
        validated: sample.validated,
        status: getSampleStatus(sample, channelId !== undefined),
        ageMinutes: Math.max(Math.floor((nowMs - Date.parse(sample.capturedAt)) / 60_000), 0),
        trend: channelId === undefined ? [] : downsampleTrend(channelReadings[channelId]?.trend ?? []),
      },
    };
  }

  function createSharedCoil(coilIndex: number): SharedCoil {
    const slots = entrySlots
      .filter((slot) => !AIR_SLOTS.includes(slot))
      .map((slot) => createSharedSlot(coilIndex, slot));
    const vacuumSlot = createSharedSlot(coilIndex, 'vacuum');
    return {
      coilIndex,
      signals: isEvacuation ? null : createSharedSignals(draft, coilIndex),
      slots: isEvacuation || vacuumSlot.sample ? [...slots, vacuumSlot] : slots,
    };
  }

  return {
    setup: { refrigerantId, systemType, metering },
    coils: draft.coils.map(({ coilIndex }) => createSharedCoil(coilIndex)),
    airSlots: entrySlots
      .filter((slot) => AIR_SLOTS.includes(slot))
      .map((slot) => createSharedSlot(FIRST_COIL_INDEX, slot)),
  };
}
