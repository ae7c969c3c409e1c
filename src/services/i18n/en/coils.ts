export const coils = {
  title: 'Multi-coil',
  coilCount: 'Coils · {{count}} of {{limit}}',
  defaultName: 'Coil {{coilIndex}}',
  name: 'Coil name',
  add: 'Add coil',
  limitReached: 'The limit is {{limit}} coils. Save these, then start again for the rest.',
  sharedAir: 'Air · shared by all coils',
  superheat: 'SH',
  subcooling: 'SC',
  tapToMeasure: 'Tap to measure',
  sources: { transient: 'Live · settling', steady: 'Live · settled' },
  moveProbes: {
    message:
      'Your probes are on {{coilName}}. Tap this before you unhook them: {{coilName}} keeps its values and their time.',
    action: 'Move probes to this coil',
  },
  remove: {
    action: 'Remove this coil',
    title: 'Remove {{coilName}}?',
    message: 'Its values that are not saved will be lost.',
  },
  save_zero: 'Save coils',
  save_one: 'Save {{count}} coil',
  save_other: 'Save {{count}} coils',
  results: 'Coil results',
  saved: 'Saved to History. Tap a coil for its result.',
} as const;
