export const sites = {
  site: 'Site',
  choose: 'Choose',
  noSite: 'No site',
  anySite: 'Any site',
  add: 'Add site',
  edit: 'Edit site',
  search: 'Search sites',
  noAddress: 'No address',
  empty: {
    title: 'No sites yet',
    message: 'Add the first place you service. Its equipment, readings and photos are shared with the crew.',
  },
  noMatch: { title: 'No site matches', message: 'Try part of the name or the street.' },
  form: {
    name: 'Site name',
    namePlaceholder: 'Customer or building',
    nameError: 'Enter a name for this site.',
    address: 'Address',
    addressPlaceholder: 'Street and town',
    save: 'Save site',
  },
  pin: {
    located: 'On the map',
    notLocated: 'Not on the map yet',
    notLocatedHint: 'The address saves as typed. Pick a suggestion or use your location, now or later.',
    locate: 'Find the address or use your location',
    remove: 'Remove pin',
    directions: 'Directions to the map pin',
  },
  directions: 'Directions',
  directionsFailed: 'No maps app could be opened on this phone.',
  delete: {
    label: 'Delete site',
    title: 'Delete {{name}}?',
    message:
      'Its equipment, planned jobs and photos are deleted for the whole crew. Its readings stay in History with their own photos.',
  },
} as const;
