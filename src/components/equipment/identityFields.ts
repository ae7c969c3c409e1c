/** The free-text fields of a nameplate. */
export const IDENTITY_FIELDS = ['make', 'model', 'serial'] as const;
