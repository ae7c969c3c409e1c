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
