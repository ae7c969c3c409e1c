export const geo = {
  addressSearch: {
    label: 'Search an address',
    searching: 'Searching…',
    no_match: 'No address found. Try adding the town.',
    offline: 'Address search needs coverage.',
    rate_limited: 'Too many searches. Try again in a minute.',
    unavailable: 'Address search is not available right now.',
  },
  position: {
    action: 'Use my location',
    denied: 'Location is off for Sightglass. Search for the address, or allow location in Settings.',
    unavailable:
      'The phone could not find its position. Step outside and try again, or search for the address.',
  },
  map: {
    noPins: 'No site is on the map yet. Add or edit a site, and pick its address.',
    severalSites: 'Sites here',
    showList: 'Show the site list',
    notConfigured: {
      title: 'The map is not set up',
      message:
        'This copy of Sightglass has no map key. Ask your office to add one. The site list still works.',
    },
    offline: { title: 'The map needs coverage', message: 'The site list works without it.' },
    failed: { title: 'The map could not load', message: 'Try it again later. The site list still works.' },
    attribution: {
      logo: 'Mapbox',
      mapbox: '©\u00a0Mapbox',
      openStreetMap: '©\u00a0OpenStreetMap',
      improve: 'Improve this map',
    },
  },
} as const;
