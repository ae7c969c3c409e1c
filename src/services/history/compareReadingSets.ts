import { SLOT_QUANTITIES, SLOTS, type Slot } from '../../../common/measurement/slots';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { Quantity } from '../../../common/units/units';
import { getSlotValues } from '../grading/slotValues';

export type ComparedField = 'superheat' | 'subcooling' | Slot;

export interface ComparisonRow {
  field: ComparedField;
  quantity: Quantity;
  beforeSI: number | undefined;
  afterSI: number | undefined;
}

export interface Comparison {
  before: ReadingSet;
  after: ReadingSet;
  /** The fields that at least one of the sets has. A stale reading counts as missing. */
  rows: ComparisonRow[];
}

const FIELD_QUANTITIES: Record<ComparedField, Quantity> = {
  superheat: 'temperature_difference',
  subcooling: 'temperature_difference',
  ...SLOT_QUANTITIES,
};

function getFieldValues({ readings, evaluation }: ReadingSet): Partial<Record<ComparedField, number>> {
  return {
    superheat: evaluation.signals.superheatK ?? undefined,
    subcooling: evaluation.signals.subcoolingK ?? undefined,
    ...getSlotValues(readings),
  };
}

/** The earlier set is `before`, whatever the order of the arguments. */
export function compareReadingSets(first: ReadingSet, second: ReadingSet): Comparison {
  const [before, after] = first.createdAt <= second.createdAt ? [first, second] : [second, first];
  const beforeValues = getFieldValues(before);
  const afterValues = getFieldValues(after);
  const rows = (['superheat', 'subcooling', ...SLOTS] as const)
    .map((field) => ({
      field,
      quantity: FIELD_QUANTITIES[field],
      beforeSI: beforeValues[field],
      afterSI: afterValues[field],
    }))
    .filter(({ beforeSI, afterSI }) => beforeSI !== undefined || afterSI !== undefined);
  return { before, after, rows };
}
