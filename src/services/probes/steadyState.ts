import { z } from 'zod';
import { FAHRENHEIT_PER_KELVIN } from '../../../common/units/units';
import { appendTrendPoint, type TrendPoint } from './trend';

const STEADY_WINDOW_MS = 120_000;
/** The system's behaviour during a longer gap is unknown, so the window restarts. */
const MAX_GAP_MS = 30_000;
/** The allowed peak-to-peak change in the window: 2 °F and 1 °F. A TXV always modulates the superheat a little. */
const TOLERANCES_K = { superheatK: 2 / FAHRENHEIT_PER_KELVIN, subcoolingK: 1 / FAHRENHEIT_PER_KELVIN };

type SignalName = keyof typeof TOLERANCES_K;
const SIGNAL_NAMES: readonly SignalName[] = ['superheatK', 'subcoolingK'];

/** null: the signal is unavailable or comes from typed values only. */
export type LiveSignals = Record<SignalName, number | null>;

export const steadyStateSchema = z.discriminatedUnion('isSteadyState', [
  z.object({ isSteadyState: z.literal(false) }),
  z.object({ isSteadyState: z.literal(true), durationMinutes: z.int() }),
]);
export type SteadyState = z.infer<typeof steadyStateSchema>;

function extendTrend(trend: readonly TrendPoint[], point: TrendPoint): readonly TrendPoint[] {
  const gapMs = point.timeMs - (trend.at(-1)?.timeMs ?? -Infinity);
  return appendTrendPoint(gapMs > MAX_GAP_MS ? [] : trend, point);
}

function isTrendSteady(trend: readonly TrendPoint[], windowStartMs: number, toleranceK: number): boolean {
  const coversWindow = trend.some(({ timeMs }) => timeMs <= windowStartMs);
  const values = trend.filter(({ timeMs }) => timeMs >= windowStartMs).map(({ value }) => value);
  return coversWindow && Math.max(...values) - Math.min(...values) <= toleranceK;
}

/** Takes each new pair of signals. Returns null while neither is live. */
export type SteadyStateDetector = (signals: LiveSignals, timeMs: number) => SteadyState | null;

export function createSteadyStateDetector(): SteadyStateDetector {
  const trends: Record<SignalName, readonly TrendPoint[]> = { superheatK: [], subcoolingK: [] };
  let steadySinceMs: number | undefined;

  return (signals, timeMs) => {
    const windowStartMs = timeMs - STEADY_WINDOW_MS;
    const results: boolean[] = [];
    for (const name of SIGNAL_NAMES) {
      const value = signals[name];
      if (value !== null) {
        trends[name] = extendTrend(trends[name], { timeMs, value });
        results.push(isTrendSteady(trends[name], windowStartMs, TOLERANCES_K[name]));
      }
    }
    if (results.length === 0) {
      return null;
    }
    if (results.includes(false)) {
      steadySinceMs = undefined;
      return { isSteadyState: false };
    }
    steadySinceMs ??= windowStartMs;
    return { isSteadyState: true, durationMinutes: Math.floor((timeMs - steadySinceMs) / 60_000) };
  };
}
