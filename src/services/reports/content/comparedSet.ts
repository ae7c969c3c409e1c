import type { ReadingSet } from '../../../../common/records/readingSet';

export interface ComparedSet {
  readingSet: ReadingSet;
  /** "Before", "During" or "After". Empty for the only set of its series. */
  label: string;
}
