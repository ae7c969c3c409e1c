export const work = {
  views: { schedule: 'Schedule', sites: 'Sites', map: 'Map' },
  none: 'None',
  deletedName: '{{name}} (deleted)',
  attachment: 'Site and equipment',
  readings: {
    title: 'Readings',
    showAll: 'Show all readings',
    emptyTitle: 'No readings yet',
    emptyMessage: 'Readings that the crew takes here will be listed.',
  },
} as const;
