export const settings = {
  title: 'Settings',
  units: 'Units',
  unitSystems: { imperial: 'Imperial (°F, ft)', metric: 'Metric (°C, m)' },
  pressureUnit: 'Gauge pressure',
  about: 'About',
  version: 'Sightglass {{version}}',
  disclaimer: 'Grades and fault rankings support your judgement. The maker’s instructions come first.',
} as const;
