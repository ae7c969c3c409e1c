export interface TrendPoint {
  timeMs: number;
  value: number;
}

const MIN_POINT_INTERVAL_MS = 2000;
/** At least three minutes. */
export const MAX_TREND_POINT_COUNT = 90;

/** Returns `trend` itself if `point` follows the last one too closely, so that its subscribers do not update. */
export function appendTrendPoint(trend: readonly TrendPoint[], point: TrendPoint): readonly TrendPoint[] {
  const lastPoint = trend.at(-1);
  if (!lastPoint || point.timeMs < lastPoint.timeMs) {
    // An earlier time means that the phone's clock was set back.
    return [point];
  }
  if (point.timeMs - lastPoint.timeMs < MIN_POINT_INTERVAL_MS) {
    return trend;
  }
  return [...trend, point].slice(-MAX_TREND_POINT_COUNT);
}

/** Maps times and values to 0–1. Values that span less than `minSpan` are centred instead of stretched. */
export function normalizeTrend(trend: readonly TrendPoint[], minSpan: number): { x: number; y: number }[] {
  const values = trend.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(max - min, minSpan);
  const startMs = trend.at(0)?.timeMs ?? 0;
  const durationMs = Math.max((trend.at(-1)?.timeMs ?? 0) - startMs, 1);
  return trend.map(({ timeMs, value }) => ({
    x: (timeMs - startMs) / durationMs,
    y: 0.5 + (value - (min + max) / 2) / span,
  }));
}
