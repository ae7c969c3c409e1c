import fc from 'fast-check';
import { answerableCheckCodeSchema } from '../../../common/measurement/checks';
import { evaluationSchema } from '../../../common/measurement/evaluation';
import { getSlotLimits, SLOT_QUANTITIES, SLOTS } from '../../../common/measurement/slots';
import {
  efficiencyClassSchema,
  ELEVATION_LIMITS_M,
  meteringSchema,
  systemTypeSchema,
  TARGET_LIMITS_K,
} from '../../../common/measurement/systemSetup';
import { convertFromSI, convertToSI, DEFAULT_UNITS } from '../../../common/units/units';
import { buildReading, buildReadingSet } from '../../../tests/support/buildReadingSet';
import { buildReadingSetFromSignals } from '../../../tests/support/buildReadingSetFromSignals';
import { PROPERTY_OPTIONS } from '../../../tests/support/propertyOptions';
import { REFRIGERANTS } from '../refrigerants/refrigerants';
import { evaluateReadingSet } from './evaluateReadingSet';

const createNumberArbitrary = (limits) => fc.double({ ...limits, noNaN: true });

/** Steps of 0.1 K, which often fall exactly on a band limit. */
const createTenthsArbitrary = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

const anyReadingSet = fc
  .record({
    systemType: fc.constantFrom(...systemTypeSchema.options),
    metering: fc.constantFrom(...meteringSchema.options),
    refrigerantId: fc.constantFrom(...REFRIGERANTS.map(({ id }) => id)),
    elevationM: createNumberArbitrary(ELEVATION_LIMITS_M),
    targetSubcoolingK: fc.option(createNumberArbitrary(TARGET_LIMITS_K)),
    targetSuperheatK: fc.option(createNumberArbitrary(TARGET_LIMITS_K)),
    efficiencyClass: fc.option(fc.constantFrom(...efficiencyClassSchema.options)),
    isInverterOutsideTestMode: fc.boolean(),
    checkAnswers: fc.dictionary(
      fc.constantFrom(...answerableCheckCodeSchema.options),
      fc.constantFrom('yes', 'no'),
    ),
    values: fc.record(
      Object.fromEntries(SLOTS.map((slot) => [slot, createNumberArbitrary(getSlotLimits(slot))])),
      { requiredKeys: [] },
    ),
    omittedSlots: fc.subarray(SLOTS),
  })
  .map(buildReadingSet);

const runningReadingSet = fc
  .record({
    systemType: fc.constantFrom('comfort_cooling', 'heat_pump_heating'),
    metering: fc.constantFrom(...meteringSchema.options),
    refrigerantId: fc.constantFrom('R-410A', 'R-22', 'R-454B', 'R-407C'),
    targetSubcoolingK: createTenthsArbitrary(3, 8),
    superheatK: createTenthsArbitrary(0, 20),
    subcoolingK: createTenthsArbitrary(0, 14),
    evaporatorTdK: createTenthsArbitrary(8, 28),
    condenserTdK: createTenthsArbitrary(4, 26),
  })
  .map(buildReadingSetFromSignals);

it('gives a valid evaluation that survives JSON for any accepted readings', () => {
  fc.assert(
    fc.property(anyReadingSet, ({ evaluation }) => {
      expect(evaluationSchema.parse(JSON.parse(JSON.stringify(evaluation)))).toEqual(evaluation);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});

it('gives the same grade and ranking for values entered in either unit system', () => {
  const enterInImperial = (reading) => {
    const quantity = SLOT_QUANTITIES[reading.slot];
    const displayValue = convertFromSI(reading.valueSI, quantity, DEFAULT_UNITS.imperial);
    return {
      ...reading,
      valueSI: convertToSI(Number(displayValue.toFixed(4)), quantity, DEFAULT_UNITS.imperial),
    };
  };

  fc.assert(
    fc.property(runningReadingSet, (readingSet) => {
      const { grade, faultRanks } = evaluateReadingSet({
        ...readingSet,
        readings: readingSet.readings.map(enterInImperial),
      });

      expect(readingSet.evaluation).toMatchObject({ grade, faultRanks });
    }),
    PROPERTY_OPTIONS,
  );
});

it('advises a charge correction only when the matching fault ranks first alone', () => {
  const advisedReadingSet = runningReadingSet.filter(({ evaluation }) => evaluation.chargeAdvice !== 'none');

  fc.assert(
    fc.property(advisedReadingSet, ({ evaluation }) => {
      const firstFaults = evaluation.faultRanks
        .filter(({ rank }) => rank === 1)
        .map(({ faultCode }) => faultCode);

      expect(firstFaults).toEqual([evaluation.chargeAdvice === 'add' ? 'undercharge' : 'overcharge']);
    }),
    PROPERTY_OPTIONS,
  );
});

it('records the current reading of each slot as its input, stale or not', () => {
  const currentReading = buildReading('liquid_line', 39, { revision: 1, isStale: true });

  const { evaluation } = buildReadingSet({ readings: [buildReading('liquid_line', 38), currentReading] });

  expect(evaluation.inputReadingIds).toEqual([currentReading.id]);
});
