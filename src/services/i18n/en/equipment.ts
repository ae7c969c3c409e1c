export const equipment = {
  title: 'Equipment',
  add: 'Add equipment',
  edit: 'Edit equipment',
  empty: 'No equipment yet',
  emptyHint: 'Add a unit once, and its details fill in at every visit.',
  kinds: {
    air_conditioner: 'Air conditioner',
    heat_pump: 'Heat pump',
    rooftop_unit: 'Rooftop AC unit',
    mini_split: 'Mini-split',
    refrigeration: 'Refrigeration',
  },
  fields: {
    name: 'Unit name',
    kind: 'Type',
    make: 'Make',
    model: 'Model',
    serial: 'Serial number',
    coolingTargetSubcoolingK: 'Target subcooling, cooling',
    heatingTargetSubcoolingK: 'Target subcooling, heating',
  },
  form: {
    namePlaceholder: 'Such as RTU-1 or Attic unit',
    nameError: 'Enter a name for this unit.',
    save: 'Save equipment',
  },
  nameplate: 'Nameplate',
  choice: {
    unit: 'Which unit?',
    unlisted: 'A unit that is not listed',
    mode: 'Which mode?',
    modeHint: 'Choose how {{name}} is running right now.',
    testMode: 'Locked in test mode',
    testModeHint: 'Otherwise the charge is not graded.',
  },
  trend: {
    title: '{{mode}} over visits',
    chartLabel: 'Superheat and subcooling over visits',
  },
  baseline: {
    active: 'Diagnosis uses this unit’s own baseline of {{count}} healthy sets.',
    progress:
      'Marked healthy: {{count}}. With {{required}} healthy sets that include air temperatures, diagnosis uses this unit’s own baseline.',
  },
  healthy: {
    mark: 'Mark as healthy',
    hint: 'The unit was running well. {{required}} healthy sets give it its own baseline.',
    comparison: 'Last healthy visit · {{date}}',
    before: 'Healthy',
    after: 'This set',
  },
  mismatch: {
    title: 'The setup differs from this unit’s record',
    message: 'For {{name}} it would be {{details}}.',
    target: 'target {{target}}',
    action: 'Use these details',
  },
  delete: {
    label: 'Delete equipment',
    title: 'Delete {{name}}?',
    message: 'It is deleted for the whole crew. Its readings stay with the site and in History.',
  },
} as const;
