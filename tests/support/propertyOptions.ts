/** fast-check options that make every run use the same cases. */
export const PROPERTY_OPTIONS = { seed: 410, numRuns: 200 };
