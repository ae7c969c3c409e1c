import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { isEvaluationCurrent } from '../../common/sync/mergeReadingSets';
import { dropResponse } from '../support/interceptedFetch';
import { correctReading, editRecord, readIssues, saveReadingSet, saveSite } from '../support/phoneActions';
import { createProtocolClient } from '../support/server/createProtocolClient';
import { setUpApi } from '../support/setUpApi';
import { startSignedInPhone } from '../support/startPhone';

const SEEDS = [1, 2, 3];
const STEP_COUNT = 250;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const TEXT_FIELDS = { site: 'name', reading_set: 'notes' };

/** Edits go to the oldest records only, so that they often collide. */
const CONTENDED_RECORD_COUNT = 3;

const api = setUpApi();
const SystemDate = Date;

/** The API is in another process, so it keeps the true time. */
function setClockOffset(offsetMs) {
  globalThis.Date = class extends SystemDate {
    constructor(time = SystemDate.now() + offsetMs) {
      super(time);
    }
  };
}

afterAll(() => {
  globalThis.Date = SystemDate;
});

async function selectRecord({ phone, history, recordIndex }, entity) {
  const records = (await phone.listRecords(entity)).filter(({ deleted }) => !deleted);
  const recordIds = [...history.recordIds];
  records.sort((first, second) => recordIds.indexOf(first.id) - recordIds.indexOf(second.id));
  return records[recordIndex % records.length];
}

function trackRecord({ recordIds, readingIds }, { id, readings = [] }) {
  recordIds.add(id);
  readings.forEach((reading) => readingIds.add(reading.id));
}

async function editText(step) {
  const { phone, history, entity } = step;
  const record = await selectRecord(step, entity);
  if (record) {
    const text = randomUUID();
    await editRecord(phone, entity, record, { [TEXT_FIELDS[entity]]: text });
    // Replacing a text that the user could see loses nothing.
    history.recordIdsByText.delete(record[TEXT_FIELDS[entity]]);
    history.recordIdsByText.set(text, record.id);
  }
}

async function syncWithHandler({ phone }, path, handler) {
  phone.interceptor.interceptOnce(path, handler);
  await phone.syncNow().catch((error) => expect(error).toMatchObject({ failure: { code: 'unreachable' } }));
  phone.interceptor.intercept(path, undefined);
}

const ACTIONS = {
  createSite: async ({ phone, history }) => trackRecord(history, await saveSite(phone)),
  async createReadingSet(step) {
    const site = await selectRecord(step, 'site');
    trackRecord(step.history, await saveReadingSet(step.phone, { siteId: site?.id ?? null }));
  },
  editText,
  async correctReading(step) {
    const readingSet = await selectRecord(step, 'reading_set');
    if (readingSet) {
      trackRecord(
        step.history,
        await correctReading(step.phone, readingSet, step.slot, 20 + step.recordIndex),
      );
    }
  },
  async deleteRecord(step) {
    const record = await selectRecord(step, step.entity);
    if (record) {
      await step.phone.account.records.remove(step.entity, record.id);
    }
  },
  sync: ({ phone }) => phone.syncNow(),
  syncWithDroppedResponse: (step) => syncWithHandler(step, step.path, dropResponse),
  editDuringRequest: (step) =>
    syncWithHandler(step, step.path, ({ forward }) => forward().finally(() => editText(step))),
  async duplicateEarlierPush({ phone, recordIndex }) {
    const pushes = phone.interceptor.requests.filter(({ path }) => path === '/sync/push');
    const response = await pushes.at(-1 - recordIndex)?.forward({ signal: null });
    await response?.text();
  },
  async restart({ phones, phoneIndex }) {
    phones[phoneIndex] = await phones[phoneIndex].restart();
  },
};

const ACTION_WEIGHTS = {
  editText: 8,
  correctReading: 5,
  sync: 4,
  syncWithDroppedResponse: 3,
  editDuringRequest: 3,
  createReadingSet: 2,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  phoneIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  recordIndex: fc.nat(CONTENDED_RECORD_COUNT - 1),
  entity: fc.constantFrom('site', 'reading_set'),
  slot: fc.constantFrom('suction_line', 'liquid_line'),
  path: fc.constantFrom('/sync/push', '/sync/pull'),
});

async function listAllRecords(listRecords) {
  const records = [...(await listRecords('site')), ...(await listRecords('reading_set'))];
  return records.sort((first, second) => first.id.localeCompare(second.id));
}

/** Runs a random schedule, then syncs each phone twice without faults. */
async function runSchedule(seed) {
  const member = { role: 'office' };
  const phones = [await startSignedInPhone(api, { member })];
  const { token } = phones[0].credentials;
  while (phones.length < CLOCK_OFFSETS_MS.length) {
    phones.push(await startSignedInPhone(api, { member, colleagueOf: phones[0] }));
  }
  const history = { recordIds: new Set(), readingIds: new Set(), recordIdsByText: new Map() };
  const finalSyncs = [...phones.keys(), ...phones.keys()].map((phoneIndex) => ({
    action: 'sync',
    phoneIndex,
  }));

  for (const step of [...fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }), ...finalSyncs]) {
    setClockOffset(CLOCK_OFFSETS_MS[step.phoneIndex]);
    await ACTIONS[step.action]({ ...step, phones, history, phone: phones[step.phoneIndex] });
  }

  return {
    history,
    serverRecords: await listAllRecords((entity) => createProtocolClient(api, token).pull(entity)),
    recordsByPhone: await Promise.all(phones.map((phone) => listAllRecords(phone.listRecords))),
    issues: (await Promise.all(phones.map(readIssues))).flat(),
  };
}

describe.each(SEEDS)('three phones with clocks a day apart, after the faulty schedule of seed %d', (seed) => {
  let outcome;
  beforeAll(async () => {
    outcome = await runSchedule(seed);
  });

  it('have had conflicts in both directions', () => {
    expect(outcome.issues.map(({ reason }) => reason)).toEqual(
      expect.arrayContaining(['conflict', 'overwrite']),
    );
  });

  it("hold exactly the server's records", () => {
    expect(outcome.recordsByPhone).toEqual(CLOCK_OFFSETS_MS.map(() => outcome.serverRecords));
  });

  it('have lost no record', () => {
    expect(new Set(outcome.serverRecords.map(({ id }) => id))).toEqual(outcome.history.recordIds);
  });

  it('have lost or duplicated no reading', () => {
    const readingIds = outcome.serverRecords.flatMap(({ readings = [] }) => readings.map(({ id }) => id));

    expect(readingIds.sort()).toEqual([...outcome.history.readingIds].sort());
  });

  it('keep every text that nobody replaced or deleted, in its record or for review', () => {
    const { serverRecords, issues, history } = outcome;
    const keptJson = JSON.stringify([serverRecords, issues]);
    const isDeleted = (recordId) => serverRecords.some(({ id, deleted }) => id === recordId && deleted);

    const lostTexts = [...history.recordIdsByText].filter(
      ([text, id]) => !keptJson.includes(text) && !isDeleted(id),
    );

    expect(lostTexts).toEqual([]);
  });

  it('have left no outdated evaluation on the server', () => {
    const readingSets = outcome.serverRecords.filter(({ readings, deleted }) => readings && !deleted);

    expect(readingSets.filter((readingSet) => !isEvaluationCurrent(readingSet))).toEqual([]);
  });
});
