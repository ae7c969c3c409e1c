export const result = {
  savedAt: 'Saved {{time}}',
  openReadings: 'Readings and record',
  verdicts: {
    low: 'Charge reads low',
    slightly_low: 'Charge reads slightly low',
    on_target: 'Charge is on target',
    slightly_high: 'Charge reads slightly high',
    high: 'Charge reads high',
    not_graded: 'Charge not graded',
    refrigeration: 'Readings saved',
  },
  advice: {
    add: 'Find and fix any leak, then add refrigerant in small steps.',
    remove: 'Recover refrigerant in small weighed steps, and measure again.',
    none: 'Leave the charge as it is.',
  },
  withheldAdvice: {
    missing_inputs: 'Before you change the charge, measure {{slots}}.',
    other_fault:
      '{{fault}} can make the charge read wrong. Fix it or rule it out before you change the charge.',
    not_steady_state:
      'The readings were still settling. Let them level off and grade again before you change the charge.',
    ambiguous: 'More than one cause fits. Take the deciding measurement before you change the charge.',
    assumed_target:
      'The target is assumed and the gap is small. Enter the nameplate’s subcooling before you change the charge.',
    assumed_heating_target:
      'The target is assumed. Enter the subcooling from the unit’s heating chart, or weigh the charge in.',
    no_charge_fault:
      'The evidence does not point to a charge fault. Leave the charge for now and measure again.',
  },
  notGraded: {
    refrigeration: 'Refrigeration is not graded. Compare these values with the maker’s figures.',
    missing_inputs: 'Need {{slots}}.',
    unknown_refrigerant: 'This version of Sightglass has no PT table for {{refrigerant}}. Update the app.',
    suction_above_critical:
      'Suction pressure is above the critical pressure of {{refrigerant}}. Check the value, its unit and the refrigerant.',
    liquid_above_critical:
      'Liquid pressure is above the critical pressure of {{refrigerant}}. Check the value, its unit and the refrigerant.',
    suction_outside_table:
      'Suction pressure is outside the PT table for {{refrigerant}}. Check the value, its unit and the refrigerant.',
    liquid_outside_table:
      'Liquid pressure is outside the PT table for {{refrigerant}}. Check the value, its unit and the refrigerant.',
    equal_pressures:
      'Suction and liquid pressure are about equal. Check that the compressor is running and that each probe is on its own side.',
    reversed_pressures:
      'Suction pressure is above liquid pressure. The probes or values are probably swapped.',
    negative_superheat:
      'A running system cannot have this much negative superheat. Check the refrigerant, the suction clamp, and the gauge’s unit and zero.',
    negative_subcooling:
      'A running system cannot have this much negative subcooling. Check the refrigerant, the liquid clamp, and the gauge’s unit and zero.',
    transcritical:
      'The high side is transcritical, so there is no subcooling. Follow the maker’s charging procedure.',
    inverter_outside_test_mode:
      'An inverter or mini-split changes speed as it runs. Use the maker’s test mode, or weigh the charge in.',
    low_outdoor_temperature:
      'Outdoor air is below {{minOutdoor}}. Weigh the charge in, or use the maker’s cold-weather procedure.',
    missing_heating_target:
      'The superheat formula describes cooling only. Enter the target from the unit’s heating chart, or weigh the charge in.',
    wet_bulb_above_dry_bulb: 'Return wet bulb cannot be above dry bulb. Check both values.',
    target_out_of_chart_range:
      'Target out of chart range — do not grade. The chart needs a target of {{minTarget}} or more, a wet bulb of {{wetBulbRange}} and outdoor air up to {{maxOutdoor}}. Weigh the charge in, or come back in other weather.',
  },
  heatingPortHint: 'In heating, the large service valve carries discharge gas: use the true suction port.',
  addReadings: 'Add readings',
  correctReadings: 'Correct the readings',
  warnings: {
    dry_ice: 'Dry ice can form at this pressure. Do not vent or charge liquid R-744.',
    transcritical: 'The high side is transcritical, so it has no condensing temperature or subcooling.',
    wet_bulb_above_dry_bulb: 'Return wet bulb is above dry bulb, so it was not used. Check both values.',
    superheat_near_zero: 'Superheat is near zero. Liquid may be reaching the compressor.',
    coil_below_freezing: 'The indoor coil is below freezing and can ice up.',
    high_condensing_temperature: 'Condensing is above {{maxCondensing}}. The unit may trip on high pressure.',
    return_air_out_of_range:
      'Return air is outside {{returnAirRange}}, where charging targets are less reliable.',
    liquid_below_ambient:
      'The liquid line is colder than {{condenserAir}}. Look for swapped clamps, an air probe in the sun, or a restriction before the clamp.',
  },
  signals: {
    grades: {
      low: 'Low',
      slightly_low: 'Slightly low',
      on_target: 'On target',
      slightly_high: 'Slightly high',
      high: 'High',
    },
    normal: 'Normal',
    target: 'target {{target}}',
    assumedTarget: 'target {{target}}, assumed',
    normalRange: 'normal {{range}}',
  },
  values: {
    title: 'Worked out from your readings',
    saturatedSuctionC: 'Evaporating',
    saturatedLiquidC: 'Condensing',
    airSplitK: 'Air split',
    returnWetBulbC: 'Return wet bulb',
    compressionRatio: 'Compression ratio',
    ratio: '{{ratio}} : 1',
  },
  steadyStateReminder: 'A grade assumes 15 minutes of steady running with every fan on.',
  staleReadings: 'Not used, because its probe had dropped out: {{slots}}.',
  provisionalGrade: 'Provisional: saved while the probe readings were still moving.',
  faults: {
    title: 'Likely faults · you decide',
    rank: 'Rank {{rank}}',
    supporting: 'For: {{evidence}}',
    opposing: 'Against: {{evidence}}',
    noOpposingEvidence: 'Nothing measured points against it',
    unitBaseline: 'Compared with this unit’s own baseline of {{count}} healthy reading sets.',
    upperLimitsOnly: 'In these conditions only readings above normal count, and subcooling is left out.',
    missingReadings: 'Not measured: {{slots}}.',
  },
  noFault: {
    title: 'These readings show no fault',
    message:
      'Mild faults, such as a small loss of airflow or an early restriction, do not show in these readings.',
    slightDeviation: 'The deviation is too small to point to a cause.',
    unexplainedDeviation: 'The other readings do not agree with the grade. Check each one.',
  },
  ambiguity: {
    title: 'Ambiguous',
    message: 'Tied with {{faults}}. Deciding measurement:',
    allAnswered: 'Tied with {{faults}} after every check, so more than one may be present. Repeat:',
    answer: 'Enter the result',
  },
  checks: {
    answer: 'Answer',
    change: 'Change',
    actionLabel: '{{action}}: {{check}}',
    clearAnswer: 'Clear my answer',
    showMore_one: 'Show {{count}} more check',
    showMore_other: 'Show {{count}} more checks',
  },
  chosenFault: {
    title: 'My call',
    recorded: 'Technician’s call',
    record: 'Record my call',
    change: 'Change my call',
    subtitle: 'The decision is yours, listed or not',
    save: 'Save my call',
    clear: 'Leave undecided',
    otherLabel: 'What is the cause?',
    otherError: 'Name the cause in a few words.',
  },
} as const;
