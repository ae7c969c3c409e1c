import { createLinearScale, getExtent } from './chartScale';
import { SLOT_QUANTITIES, type Slot, type SlotQuantity } from './measurement/slots';

export const SPARKLINE = { width: 48, height: 20, strokeWidth: 2 };
export const SPARKLINE_VIEW_BOX = `0 0 ${SPARKLINE.width} ${SPARKLINE.height}`;

const INSET = SPARKLINE.strokeWidth / 2;

/** The smallest range of the vertical axis, in SI units, so that sensor noise looks flat. */
const MIN_SPANS: Record<SlotQuantity, number> = {
  pressure: 30,
  temperature: 1,
  relative_humidity: 3,
  vacuum: 100,
};

/** The `points` of an SVG polyline in SPARKLINE_VIEW_BOX. Undefined when `trend` has fewer than two points. */
export function getSparklinePoints(
  trend: readonly { timeMs: number; value: number }[],
  slot: Slot,
): string | undefined {
  if (trend.length < 2) {
    return undefined;
  }
  const { min, max } = getExtent(trend.map(({ value }) => value));
  const margin = Math.max(MIN_SPANS[SLOT_QUANTITIES[slot]] - (max - min), 0) / 2;
  const scaleX = createLinearScale(
    getExtent(trend.map(({ timeMs }) => timeMs)),
    INSET,
    SPARKLINE.width - INSET,
  );
  const scaleY = createLinearScale({ min: min - margin, max: max + margin }, SPARKLINE.height - INSET, INSET);
  return trend
    .map(({ timeMs, value }) => `${scaleX(timeMs).toFixed(1)},${scaleY(value).toFixed(1)}`)
    .join(' ');
}
