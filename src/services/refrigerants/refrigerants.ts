import type { Range } from '../../../common/range';
import refrigerantData from './data/refrigerants.json';

/** ASHRAE Standard 34: A is lower and B higher toxicity; 1, 2L and 3 are increasing flammability. */
export type SafetyClass = 'A1' | 'A2L' | 'A3' | 'B1' | 'B2L';

export type Oil = 'MO' | 'AB' | 'POE' | 'PVE' | 'PAG' | 'PAO';

/** Strictly increasing columns of equal length, with rows at most 1 K apart. */
export interface PtTable {
  temperaturesC: readonly number[];
  pressuresKPaAbsolute: { bubble: readonly number[]; dew: readonly number[] };
}

export interface Refrigerant {
  /** The ASHRAE designation, such as "R-410A". It is also the display name. */
  id: string;
  safetyClass: SafetyClass;
  /** Empty for a pure fluid. */
  composition: readonly { id: string; massPercent: number }[];
  /** Dew minus bubble temperature at a dew point of GLIDE_DEW_TEMPERATURE_C. */
  glideK: number;
  /** 100-year global warming potential. */
  gwp: number;
  /** IPCC AR4 has no values for HFOs, hydrocarbons or ammonia; those come from 40 CFR 84.64. */
  gwpBasis: 'ipcc_ar4' | 'us_epa';
  /** Ozone depletion potential. */
  odp: number;
  oils: readonly Oil[];
  alternativeOils: readonly Oil[];
  criticalPoint?: { temperatureC: number; pressureKPaAbsolute: number };
  /** Pressures up to the triple point, at which released liquid turns solid. */
  dryIceBandKPaAbsolute?: Range;
  ptTable: PtTable;
}

export const GLIDE_DEW_TEMPERATURE_C = 5;
export const DEFAULT_REFRIGERANT_ID = 'R-410A';

/** Written by scripts/refrigerants/generate_refrigerants.py, the most common first. */
export const REFRIGERANTS = refrigerantData as readonly Refrigerant[];

export function findRefrigerant(id: string): Refrigerant | undefined {
  return REFRIGERANTS.find((refrigerant) => refrigerant.id === id);
}

/** For an `id` that is known to be bundled. Use findRefrigerant for ids from other devices or files. */
export function getRefrigerant(id: string): Refrigerant {
  const refrigerant = findRefrigerant(id);
  if (!refrigerant) {
    throw new RangeError(`id must name a bundled refrigerant, received "${id}"`);
  }
  return refrigerant;
}
