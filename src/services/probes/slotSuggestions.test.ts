import { SLOTS } from '../../../common/measurement/slots';
import { suggestSlots } from './slotSuggestions';

/** Takes candidates by channel id and returns slots by channel id. */
function getSuggestions(candidatesById, options = {}) {
  const candidates = Object.entries(candidatesById).map(([channelId, fields]) => ({ channelId, ...fields }));
  return suggestSlots({
    candidates,
    freeSlots: SLOTS,
    assignments: {},
    mode: 'cooling',
    ...options,
  });
}

it('gives the higher pressure the liquid slot, also against the last job', () => {
  const suggestions = getSuggestions({
    high: { kind: 'pressure', valueSI: 900, lastSlot: 'suction_pressure' },
    low: { kind: 'pressure', valueSI: 200, lastSlot: 'liquid_pressure' },
  });

  expect(suggestions).toEqual({ high: 'liquid_pressure', low: 'suction_pressure' });
});

it('follows the last job while the pressures are equalized', () => {
  const suggestions = getSuggestions({
    first: { kind: 'pressure', valueSI: 1400, lastSlot: 'liquid_pressure' },
    second: { kind: 'pressure', valueSI: 1410, lastSlot: 'suction_pressure' },
  });

  expect(suggestions).toEqual({ first: 'liquid_pressure', second: 'suction_pressure' });
});

it("follows a clamp's switch against its temperature", () => {
  const clamp = { kind: 'pipe_temperature', valueSI: 8, hardwareSlot: 'liquid_line' };

  expect(getSuggestions({ clamp })).toEqual({ clamp: 'liquid_line' });
});

it('gives the colder clamp the suction line', () => {
  const suggestions = getSuggestions({
    warm: { kind: 'pipe_temperature', valueSI: 20 },
    cold: { kind: 'pipe_temperature', valueSI: 5 },
  });

  expect(suggestions).toEqual({ warm: 'liquid_line', cold: 'suction_line' });
});

it('never gives a suction-only transducer the liquid slot', () => {
  const transducer = { kind: 'suction_only_pressure', valueSI: 2200 };

  expect(getSuggestions({ transducer }, { freeSlots: ['liquid_pressure'] })).toEqual({});
});

it('does not give a cold clamp the liquid line because that slot is free', () => {
  const clamp = { kind: 'pipe_temperature', valueSI: 9 };

  expect(getSuggestions({ clamp }, { freeSlots: ['liquid_line'] })).toEqual({});
});

it.each([
  ['cooling', 'outdoor_dry_bulb'],
  ['heating', 'supply_dry_bulb'],
])('in %s, takes air at 34 °C for %s', (mode, slot) => {
  expect(getSuggestions({ air: { kind: 'air_temperature', valueSI: 34 } }, { mode })).toEqual({ air: slot });
});

it('takes the return humidity from the probe that measures the return air', () => {
  const suggestions = getSuggestions({
    'supply/temperature': { kind: 'air_temperature', valueSI: 13 },
    'supply/humidity': { kind: 'humidity', valueSI: 90 },
    'return/temperature': { kind: 'air_temperature', valueSI: 24 },
    'return/humidity': { kind: 'humidity', valueSI: 50 },
  });

  expect(suggestions['return/humidity']).toBe('return_rh');
});

it('suggests a vacuum gauge that is still over range', () => {
  expect(getSuggestions({ gauge: { kind: 'vacuum' } })).toEqual({ gauge: 'vacuum' });
});
