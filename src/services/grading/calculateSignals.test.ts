import { buildReading, buildReadingSet } from '../../../tests/support/buildReadingSet';

const getSignals = (overrides) => buildReadingSet(overrides).evaluation.signals;

it('reproduces the signals of test condition 7 in NISTIR 7350', () => {
  const values = {
    suction_pressure: 1005.4,
    liquid_pressure: 2475.3,
    suction_line: 19.82,
    liquid_line: 38.07,
    return_dry_bulb: 26.65,
    outdoor_dry_bulb: 32.19,
    supply_dry_bulb: 15.42,
  };

  expect(getSignals({ values })).toMatchObject({
    superheatK: expect.closeTo(9.14, 1),
    subcoolingK: expect.closeTo(4.44, 1),
    evaporatorTdK: expect.closeTo(15.97, 1),
    condenserTdK: expect.closeTo(10.32, 1),
    approachK: 5.88,
    airSplitK: 11.23,
    compressionRatio: expect.closeTo(2.33, 2),
  });
});

it('takes the dew point for suction and the bubble point for liquid', () => {
  const signals = getSignals({
    refrigerantId: 'R-407C',
    values: { suction_pressure: 500, liquid_pressure: 500 },
  });

  expect(signals.saturatedSuctionC - signals.saturatedLiquidC).toBeCloseTo(6, 0);
});

it('reads R-22 superheat 1 K higher at 1,600 m than at sea level', () => {
  const system = { refrigerantId: 'R-22', values: { suction_pressure: 480 } };

  const differenceK = getSignals({ ...system, elevationM: 1600 }).superheatK - getSignals(system).superheatK;

  expect(differenceK).toBeCloseTo(1, 1);
});

it('treats the outdoor coil as the evaporator in heating', () => {
  const signals = getSignals({
    systemType: 'heat_pump_heating',
    values: { outdoor_dry_bulb: 15, return_dry_bulb: 21 },
  });

  expect(signals.evaporatorTdK).toBeCloseTo(15 - signals.saturatedSuctionC);
  expect(signals.condenserTdK).toBeCloseTo(signals.saturatedLiquidC - 21);
});

it('gives the air split in heating as the temperature rise', () => {
  const values = { return_dry_bulb: 21, supply_dry_bulb: 36 };

  expect(getSignals({ systemType: 'heat_pump_heating', values }).airSplitK).toBe(15);
});

it('gives no saturation temperature outside the PT table', () => {
  expect(getSignals({ values: { suction_pressure: -100 } })).toMatchObject({
    saturatedSuctionC: null,
    superheatK: null,
    compressionRatio: null,
  });
});

it('uses the latest revision of a slot', () => {
  const readings = [
    buildReading('return_wet_bulb', 18, { revision: 1 }),
    buildReading('return_wet_bulb', 15),
  ];

  expect(getSignals({ readings }).returnWetBulbC).toBe(18);
});

describe('with both humidity slots', () => {
  const LATER = { capturedAt: '2030-01-01T00:00:00.000Z' };

  function getWetBulbC(relativeHumidityFields, wetBulbFields) {
    const readings = [
      buildReading('return_dry_bulb', 25),
      buildReading('return_rh', 100, relativeHumidityFields),
      buildReading('return_wet_bulb', 15, wetBulbFields),
    ];
    return getSignals({ readings }).returnWetBulbC;
  }

  it('uses a later wet bulb', () => {
    expect(getWetBulbC({}, LATER)).toBe(15);
  });

  it('uses a later RH', () => {
    expect(getWetBulbC(LATER, {})).toBeCloseTo(25);
  });

  it('uses the earlier one when the later one is stale', () => {
    expect(getWetBulbC({ ...LATER, isStale: true }, {})).toBe(15);
  });
});
