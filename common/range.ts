import { z } from 'zod';

export const rangeSchema = z.object({ min: z.number(), max: z.number() });

/** A closed interval: both limits are inside it. */
export type Range = z.infer<typeof rangeSchema>;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
