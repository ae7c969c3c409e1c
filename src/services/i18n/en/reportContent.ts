/** What a customer reads. A sent report keeps the wording that it was sent with. */
export const reportContent = {
  title: 'Service report',
  details: { address: 'Address', date: 'Date', dateRange: '{{first}} to {{last}}', technician: 'Technician' },
  headings: {
    message: 'A note from your technician',
    systems: 'What we checked',
    findings: 'What we found',
    recommendations: 'What we recommend',
    photos: 'Photos',
    tables: 'All measurements',
  },
  before: 'Before',
  during: 'During',
  after: 'After',
  photoCaption: 'Photo {{number}} · {{date}}',
  systemNames: {
    comfort_cooling: 'Air conditioner',
    heat_pump_cooling: 'Heat pump',
    heat_pump_heating: 'Heat pump',
    refrigeration: 'Refrigeration system',
  },
  refrigerant: '{{refrigerant}} refrigerant',
  serial: 'Serial {{serial}}',
  procedures: {
    comfort_cooling: 'We took readings while the system was cooling, to check its refrigerant level.',
    heat_pump_cooling: 'We took readings while the heat pump was cooling, to check its refrigerant level.',
    heat_pump_heating: 'We took readings while the heat pump was heating, to check its refrigerant level.',
    refrigeration: 'We took readings while the system was running.',
    vacuum: 'We drew the air out of the pipes, sealed them and watched whether the vacuum held.',
  },
  verdicts: {
    low: 'Refrigerant level reads low',
    slightly_low: 'Refrigerant level reads slightly low',
    on_target: 'Refrigerant level is on target',
    slightly_high: 'Refrigerant level reads slightly high',
    high: 'Refrigerant level reads high',
    not_graded: 'Refrigerant level could not be judged',
    refrigeration: 'Readings recorded',
  },
  verdictTexts: {
    low: 'It is well below the healthy range. More than one problem can cause this.',
    slightly_low: 'It is a little below the healthy range.',
    on_target: 'It is inside the healthy range.',
    slightly_high: 'It is a little above the healthy range.',
    high: 'It is well above the healthy range. More than one problem can cause this.',
  },
  notSteadyState: 'The system was still settling when we measured it.',
  notGraded: {
    refrigeration: 'They are listed at the end of this report.',
    incomplete: 'Not every reading that this check needs was available.',
    implausible: 'These readings do not give a reliable result, and need to be taken again.',
    weather: 'The indoor or outdoor conditions were outside the range in which this check is reliable.',
    procedure: 'This system has to be checked with its maker’s own procedure.',
  },
  diagnosis: 'Your technician’s finding',
  faults: {
    undercharge: {
      title: 'Too little refrigerant',
      text: 'The system runs longer and costs more to do the same work. Refrigerant is not used up, so a low level often means a leak.',
      recommendation: 'Find and repair any leak, then bring the refrigerant back to the right level.',
    },
    overcharge: {
      title: 'Too much refrigerant',
      text: 'Extra refrigerant raises the pressure, wastes energy and strains the compressor.',
      recommendation: 'Have the extra refrigerant removed, and the level measured again.',
    },
    low_indoor_airflow: {
      title: 'Too little air through the indoor unit',
      text: 'A dirty filter or coil, closed vents or a weak fan keeps the system from moving enough air.',
      recommendation:
        'Fit a clean filter and keep the vents open. If that is not enough, have the indoor coil, fan and ducts serviced.',
    },
    low_outdoor_airflow: {
      title: 'Too little air through the outdoor unit',
      text: 'Dirt, ice, plants or a weak fan makes the outdoor unit work harder than it should.',
      recommendation:
        'Have the outdoor coil cleaned and its fan checked, and keep the space around it clear.',
    },
    liquid_line_restriction: {
      title: 'A blockage in the refrigerant line',
      text: 'A clogged filter, a stuck valve or a kinked pipe is holding back the flow of refrigerant.',
      recommendation: 'Have the blocked part repaired or replaced. More refrigerant would not fix it.',
    },
    non_condensables: {
      title: 'Air or another gas in the refrigerant',
      text: 'It raises the pressure in the system, which wastes energy and strains the compressor.',
      recommendation: 'Have the system emptied, dried and filled with clean refrigerant.',
    },
    valve_leakage: {
      title: 'A compressor or valve that leaks internally',
      text: 'Refrigerant slips back inside the system, so it delivers less heating or cooling than it should.',
      recommendation: 'Have the leaking valve or the compressor replaced. Ask us about your options.',
    },
    metering_overfeed: {
      title: 'A valve that lets too much refrigerant through',
      text: 'Liquid refrigerant can reach the compressor and damage it.',
      recommendation: 'Have the valve that controls the refrigerant flow adjusted or replaced.',
    },
    no_fault: {
      title: 'No fault found',
      text: 'Nothing in this check calls for a repair.',
      recommendation: 'No repair is needed. Keep up the regular maintenance.',
    },
    other: {
      title: 'Another cause',
      text: '',
      recommendation: 'Ask us about the next steps for what your technician found.',
    },
  },
  recommendations: {
    onTarget: 'The refrigerant level needs no change. Keep up the regular maintenance.',
    corrected: 'The refrigerant level is now on target. Call us if the problem comes back.',
    offTarget: 'Have the cause of this reading confirmed before any refrigerant is added or removed.',
    notGraded: 'Have the refrigerant level checked again.',
    refrigeration: 'Keep this report, so that the readings can be compared at the next visit.',
  },
  signals: {
    subcooling:
      'How far the refrigerant cools after it turns to liquid. It shows how much the system has in reserve.',
    superheat:
      'How far the refrigerant warms after it turns to gas. It shows whether the coil gets the right amount.',
  },
  statuses: {
    low: 'Low',
    slightly_low: 'Slightly low',
    on_target: 'Healthy',
    slightly_high: 'Slightly high',
    high: 'High',
  },
  healthyRange: 'Healthy range {{range}}',
  assumedRange: 'Healthy range {{range}} (assumed)',
  vacuum: {
    title: 'Vacuum test',
    chartTitle: 'Vacuum at the end of the test',
    explanation: 'Lower is better. In dry, sealed pipes the number stays low after the pump is shut off.',
    limit: 'Healthy up to {{limit}}',
    start: 'Vacuum at the start',
    end: 'Vacuum at the end',
    duration: 'Length of the test',
    minutes: '{{minutes}} min',
    outcomes: {
      pass: {
        title: 'The vacuum held',
        text: 'The test showed no sign of a leak or of moisture in the pipes.',
        status: 'Passed',
        recommendation: 'The pipes passed the vacuum test and are ready for refrigerant.',
      },
      likely_moisture: {
        title: 'The vacuum did not hold',
        text: 'The pressure rose past the limit and then levelled off, which often means moisture in the pipes.',
        status: 'Not passed',
        recommendation: 'Have the pipes dried further and tested again before refrigerant goes in.',
      },
      likely_leak: {
        title: 'The vacuum did not hold',
        text: 'The pressure rose past the limit and kept rising, which often means a leak.',
        status: 'Not passed',
        recommendation: 'Have the pipes checked for a leak and tested again before refrigerant goes in.',
      },
    },
  },
  slots: {
    suction_pressure: 'Low-side pressure',
    liquid_pressure: 'High-side pressure',
    suction_line: 'Suction pipe',
    liquid_line: 'Liquid pipe',
    return_dry_bulb: 'Air going in',
    return_rh: 'Humidity going in',
    return_wet_bulb: 'Wet bulb going in',
    outdoor_dry_bulb: 'Outdoor air',
    supply_dry_bulb: 'Air coming out',
    vacuum: 'Vacuum',
  },
  noValue: '–',
  sources: {
    validated: 'Validated instrument',
    probe: 'Instrument, not validated',
    manual: 'Typed in',
    mixed: 'Partly typed in',
    stale: 'Out of date, not used',
  },
  footnotes: {
    sources:
      '“Validated instrument” means that the value came straight from an instrument whose model and firmware the app recognized. It is not a calibration certificate. “Typed in” means that the technician entered it.',
    assumedRange:
      'An assumed range is typical for this kind of system. It was not read from the unit’s label.',
    refrigeration:
      'Refrigeration equipment has its own targets from its maker, so its readings have no general healthy range.',
    timeZone: 'Times are the technician’s local time ({{offsets}}).',
  },
} as const;
