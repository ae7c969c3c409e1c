import type { LabeledText } from '../../../../common/reports/snapshot';

/** Joins the labels of entries that have the same text, so that twelve coils do not repeat one sentence. */
export function mergeEntries(entries: LabeledText[]): LabeledText[] {
  return [...new Set(entries.map(({ text }) => text))].map((text) => ({
    label: entries
      .filter((entry) => entry.text === text)
      .map(({ label }) => label)
      .join(', '),
    text,
  }));
}
