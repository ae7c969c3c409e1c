export const work = {
  views: { schedule: 'Schedule', sites: 'Sites', map: 'Map' },
  none: 'None',
  readOnlyEmpty: 'New records reach this phone once your seat is active.',
  removedName: '{{name}} (removed)',
  attachment: 'Site and equipment',
  readings: {
    title: 'Readings',
    showAll: 'Show all readings',
    emptyTitle: 'No readings yet',
    emptyMessage: 'Start readings to save the first set here.',
  },
} as const;
