import { createManualSample } from '../../../common/measurement/reading';
import { MAX_SHARED_TREND_POINT_COUNT } from '../../../common/sharing/frame';
import { DEFAULT_SETUP } from '../../../tests/support/defaultSetup';
import { createCoil, createDraft } from '../measurement/measurementDraft';
import { MAX_TREND_POINT_COUNT } from '../probes/trend';
import { createShareFrame } from './createShareFrame';

const CAPTURED_AT = '2026-07-01T12:00:00.000Z';
const SUCTION_ASSIGNMENTS = {
  '1:suction_pressure': { coilIndex: 1, slot: 'suction_pressure', channelId: 'probe/pressure' },
};

function buildProbeSample(overrides = {}) {
  const probe = { name: 'Blue 549i', brand: 'Testo', model: '549i', firmware: null };
  return { ...createManualSample(800, CAPTURED_AT), source: 'probe', probe, ...overrides };
}

function createFrame(draftOverrides, { channelReadings = {}, elapsedMs = 0 } = {}) {
  return createShareFrame(
    { ...createDraft(DEFAULT_SETUP), ...draftOverrides },
    channelReadings,
    Date.parse(CAPTURED_AT) + elapsedMs,
  );
}

const getSuctionSample = (frame) => frame.coils[0].slots[0].sample;

it('holds no label, site, equipment, coil name or probe name', () => {
  const frame = createFrame({
    setup: { ...DEFAULT_SETUP, label: 'Smith', siteId: 'Smith', equipmentId: 'Smith' },
    coils: [createCoil(1, 'Smith')],
    samples: { '1:suction_pressure': buildProbeSample({ probe: { name: 'Smith' } }) },
  });

  expect(JSON.stringify(frame)).not.toContain('Smith');
});

it('calculates no superheat from a stale pressure', () => {
  const samples = {
    '1:suction_pressure': buildProbeSample({ isStale: true }),
    '1:suction_line': createManualSample(15, CAPTURED_AT),
  };

  expect(createFrame({ samples }).coils[0].signals.superheatK).toBeNull();
});

it('marks the value of a detached probe as held, with its age', () => {
  const frame = createFrame(
    { samples: { '1:suction_pressure': buildProbeSample() } },
    { elapsedMs: 150_000 },
  );

  expect(getSuctionSample(frame)).toMatchObject({ status: 'held', ageMinutes: 2 });
});

it('downsamples a full trend and keeps its latest value', () => {
  const trend = Array.from({ length: MAX_TREND_POINT_COUNT }, (_, index) => ({
    timeMs: index * 2000,
    value: index,
  }));

  const frame = createFrame(
    { samples: { '1:suction_pressure': buildProbeSample() }, assignments: SUCTION_ASSIGNMENTS },
    { channelReadings: { 'probe/pressure': { trend } } },
  );

  expect(getSuctionSample(frame).trend).toHaveLength(MAX_SHARED_TREND_POINT_COUNT);
  expect(getSuctionSample(frame).trend.at(-1)[1]).toBe(trend.at(-1).value);
});

it('holds only the vacuum during an evacuation', () => {
  const { coils, airSlots } = createFrame({ kind: 'vacuum' });

  expect(coils).toEqual([{ coilIndex: 1, signals: null, slots: [{ slot: 'vacuum', sample: null }] }]);
  expect(airSlots).toEqual([]);
});
