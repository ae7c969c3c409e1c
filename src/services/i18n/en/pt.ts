export const pt = {
  title: 'PT',
  chooseRefrigerant: 'Refrigerant, {{refrigerantId}}, safety class {{safetyClass}}',
  quantities: { pressure: 'Pressure', temperature: 'Temperature' },
  entryTitles: { pressure: '{{refrigerantId}} pressure', temperature: '{{refrigerantId}} temperature' },
  tapToType: 'Tap to type',
  gaugeHints: { pressure: 'Gauge', temperature: 'Gives gauge pressure' },
  atSeaLevel: 'At sea level',
  atElevation: 'At {{elevation}}',
  inchesOfMercury: '{{value}}\u00a0inHg',
  vacuum: '{{depth}} vacuum',
  absolutePressure: {
    psig: '{{value}}\u00a0psia',
    kPa: '{{value}}\u00a0kPa absolute',
    bar: '{{value}}\u00a0bar absolute',
  },
  points: { dew: 'Dew', bubble: 'Bubble' },
  pointUses: { dew: 'Use for superheat', bubble: 'Use for subcooling' },
  chartRow: '{{temperature}}: dew {{dew}}, bubble {{bubble}}',
  outsideTable: {
    title: 'Outside the table',
    hint: 'Outside the table ({{range}})',
    both: 'The {{refrigerantId}} table covers {{range}}.',
    dew: 'The {{refrigerantId}} dew column covers {{range}}.',
    bubble: 'The {{refrigerantId}} bubble column covers {{range}}.',
    aboveCritical: 'This is above the critical point, where nothing boils or condenses.',
  },
  dryIce: {
    title: 'Dry ice can form',
    message: 'Below {{gaugePressure}}, liquid CO₂ turns solid and can plug hoses and valves.',
  },
  safetyClasses: {
    A1: {
      name: 'Non-flammable, lower toxicity',
      summary: 'A leak still displaces air.',
      precautions:
        'Ventilate closed rooms and low spaces. Wear gloves and eye protection, and empty the circuit before you braze.',
    },
    A2L: {
      name: 'Mildly flammable',
      summary: 'Ventilate. No open flames.',
      precautions:
        'Use a recovery machine, vacuum pump and leak detector rated for A2L. Recover and purge with nitrogen before you braze.',
    },
    A3: {
      name: 'Highly flammable',
      summary: 'Ventilate. No flames or sparks.',
      precautions:
        'Keep a combustible-gas detector running, and use only tools and parts rated for hydrocarbons. Empty the circuit, purge with nitrogen, and open lines with a tubing cutter, never a torch.',
    },
    B1: {
      name: 'Toxic',
      summary: 'Ventilate. Do not breathe the vapor.',
      precautions:
        'Check the machine room’s refrigerant monitor and ventilation before you open the circuit. Leave the room after a spill or an alarm.',
    },
    B2L: {
      name: 'Toxic and mildly flammable',
      summary: 'Wear a respirator. No open flames.',
      precautions:
        'The vapor burns eyes, skin and lungs. Work only with the training and protective gear that the site’s plan requires. Use steel gauges and fittings: ammonia attacks copper and brass.',
    },
  },
  facts: {
    open: 'Facts',
    title: '{{refrigerantId}} facts',
    criticalPoint: 'Critical point',
    criticalPointHint: '{{absolutePressure}}. Nothing condenses above it.',
    unknown: 'Not known',
    dryIceBand: 'Dry-ice band',
    dryIceLimit: 'Below {{gaugePressure}}',
    dryIceHint: '0 to {{absolutePressure}}. Venting liquid forms dry ice, so break a vacuum with vapor.',
    composition: 'Composition',
    singleComponent: 'Single component',
    component: '{{massPercent}} % {{id}}',
    blendHint: 'A blend, by weight. Charge it as a liquid.',
    glide: 'Glide',
    glideHint: 'Dew minus bubble, at {{temperature}} dew',
    none: 'None',
    gwp: 'Global warming (GWP)',
    gwpBases: { ipcc_ar4: '100 years, IPCC AR4', us_epa: '100 years, US EPA' },
    odp: 'Ozone depletion (ODP)',
    oil: 'Oil',
    oils: { MO: 'Mineral', AB: 'Alkylbenzene', POE: 'POE', PVE: 'PVE', PAG: 'PAG', PAO: 'PAO' },
    oilHint: 'Follow the compressor’s label.',
    alternativeOilHint: 'Also used: {{oils}}. Follow the compressor’s label.',
  },
} as const;
