import { readdirSync } from 'node:fs';
import { createNodeDatabaseFiles } from '../../../dev/device/nodeDatabaseFiles';
import { removeMember } from '../../../server/src/companies/members';
import { createSetup } from '../../../src/services/measurement/measurementDraft';
import { saveDraft } from '../../../src/services/measurement/saveDraft';
import { buildSite } from '../../support/buildCompanyRecords';
import { buildReadingSet } from '../../support/buildReadingSet';
import { createTemporaryDirectory } from '../../support/cleanup';
import { createTestAdapters } from '../../support/createTestAdapters';
import { createFaultInjector } from '../../support/faultInjector';
import {
  backdatePendingEdits,
  editRecord,
  readIssues,
  saveReadingSet,
  saveSite,
} from '../../support/phoneActions';
import { queueTestReport } from '../../support/queueTestReport';
import { createProtocolClient } from '../../support/server/createProtocolClient';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { startSignedInPhone } from '../../support/startPhone';
import { addTestPhoto } from '../../support/testPhotos';

const server = setUpTestServer();

// The app logs the injected failures of its background writes.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

const createClient = (phone) => createProtocolClient(server, phone.credentials.token);

/**
 * Runs `scenario` on a new phone for every step index, until its action ends before that step. The scenario
 * passes its action to one of two functions:
 * - `stopDuring` fails every step from that index on, and returns the app relaunched on the same files.
 * - `failWriteDuring` fails only the SQLite write with that index.
 */
async function runForEveryStep(scenario) {
  let failingIndex = -1;
  let stepCount;
  do {
    failingIndex += 1;
    stepCount = 0;
    const directory = createTemporaryDirectory();
    const { adapters, setFailureCondition } = createFaultInjector(
      createTestAdapters({ fetch, databaseFiles: createNodeDatabaseFiles(directory) }),
    );
    const phone = await startSignedInPhone(server, { adapters });

    async function stopDuring(action) {
      setFailureCondition(() => stepCount++ >= failingIndex);
      await Promise.allSettled([action()]);
      await phone.close();
      setFailureCondition(() => false);
      return phone.restart();
    }

    async function failWriteDuring(action) {
      setFailureCondition((stepName) => stepName === 'runAsync' && stepCount++ === failingIndex);
      await Promise.allSettled([action()]);
      setFailureCondition(() => false);
    }

    await scenario({ phone, directory, stopDuring, failWriteDuring }).catch((cause) => {
      throw new Error(`The scenario failed with failingIndex ${failingIndex}`, { cause });
    });
  } while (stepCount > failingIndex);
  expect(stepCount).toBeGreaterThan(1);
}

function typeValue({ services: { measurementStore, settingsStore } }) {
  measurementStore.startDraft(createSetup(settingsStore.state.getState().rememberedSetup));
  measurementStore.setManualValue({ coilIndex: 1, slot: 'suction_pressure' }, 900);
}

function saveMeasurement({ services, account }) {
  return saveDraft({ ...services, records: account.records }, [1]);
}

async function saveSetWithPhotoAndReport(phone) {
  const readingSet = await saveReadingSet(phone);
  await addTestPhoto(phone.account, { setId: readingSet.id });
  await queueTestReport(phone, readingSet);
}

async function countServerRecords(phone) {
  const { changes } = await createClient(phone).pullPage();
  const countRecords = (entity) => changes.filter((change) => change.entity === entity).length;
  return {
    sets: countRecords('reading_set'),
    photos: countRecords('photo'),
    reports: countRecords('report'),
  };
}

describe('an app that stops at any step', () => {
  it('of a save keeps the typed values and stores them once', () =>
    runForEveryStep(async ({ phone, stopDuring }) => {
      typeValue(phone);

      const relaunchedPhone = await stopDuring(() => saveMeasurement(phone));
      await saveMeasurement(relaunchedPhone);
      await relaunchedPhone.syncNow();

      expect(await createClient(phone).pull('reading_set')).toMatchObject([{ readings: [{ valueSI: 900 }] }]);
    }));

  it('of a photo save lists no photo that it cannot upload', () =>
    runForEveryStep(async ({ phone, stopDuring }) => {
      const site = await saveSite(phone);

      const relaunchedPhone = await stopDuring(() => addTestPhoto(phone.account, { siteId: site.id }));
      await relaunchedPhone.syncNow();

      expect(await relaunchedPhone.listRecords('photo')).toEqual(await createClient(phone).pull('photo'));
    }));

  it('of a sync delivers a set, its photo and its report once', () =>
    runForEveryStep(async ({ phone, stopDuring }) => {
      await saveSetWithPhotoAndReport(phone);

      const relaunchedPhone = await stopDuring(phone.syncNow);
      await relaunchedPhone.syncNow();

      expect(await countServerRecords(phone)).toEqual({ sets: 1, photos: 1, reports: 1 });
      expect(relaunchedPhone.syncState).toMatchObject({ pendingCount: 0, issueCount: 0 });
    }));

  it('of a push that loses a conflict keeps the edit for review', () =>
    runForEveryStep(async ({ phone, stopDuring }) => {
      const site = await createClient(phone).save('site', buildSite());
      await phone.syncNow();
      await editRecord(phone, 'site', site, { name: 'Earlier' });
      await backdatePendingEdits(phone);
      await createClient(phone).save('site', { ...site, name: 'Later' });

      const relaunchedPhone = await stopDuring(phone.syncNow);
      await relaunchedPhone.syncNow();

      expect(await relaunchedPhone.listRecords('site')).toMatchObject([{ name: 'Later' }]);
      expect(await readIssues(relaunchedPhone)).toMatchObject([{ payload: { name: 'Earlier' } }]);
    }));

  it('of a pull skips no record', () =>
    runForEveryStep(async ({ phone, stopDuring }) => {
      const readingSet = await createClient(phone).save('reading_set', buildReadingSet());

      const relaunchedPhone = await stopDuring(phone.syncNow);
      await relaunchedPhone.syncNow();

      expect(await relaunchedPhone.listRecords('reading_set')).toEqual([readingSet]);
    }));

  it("of a sign-in finishes the migration of that account's database at the next one", () =>
    runForEveryStep(async ({ phone, stopDuring }) => {
      const credentials = await server.addMember();
      await phone.services.sessionStore.signOut();

      const relaunchedPhone = await stopDuring(() => phone.services.sessionStore.startSession(credentials));
      await relaunchedPhone.services.sessionStore.startSession(credentials);
      await relaunchedPhone.syncNow();

      expect(await relaunchedPhone.listRecords('member')).toMatchObject([{ id: credentials.member.userId }]);
    }));

  it("of an erasure removes the company's database and keeps the unsynced set with its photo", () =>
    runForEveryStep(async ({ phone, directory, stopDuring }) => {
      await saveSetWithPhotoAndReport(phone);
      await removeMember(server.database, phone.member);

      const relaunchedPhone = await stopDuring(phone.syncNow);
      await relaunchedPhone.crew?.sync.trySync();
      const erasedPhone = await relaunchedPhone.restart();

      expect(readdirSync(directory).filter((fileName) => !fileName.startsWith('local'))).toEqual([]);
      expect(await erasedPhone.listRecords('reading_set')).toHaveLength(1);
      expect(await erasedPhone.listRecords('photo')).toHaveLength(1);
    }));
});

it('recovers without a relaunch from the failure of any SQLite write of a sync', () =>
  runForEveryStep(async ({ phone, failWriteDuring }) => {
    await saveSetWithPhotoAndReport(phone);

    await failWriteDuring(phone.syncNow);
    await phone.syncNow();

    expect(await countServerRecords(phone)).toEqual({ sets: 1, photos: 1, reports: 1 });
    expect(phone.syncState).toMatchObject({ pendingCount: 0, issueCount: 0 });
  }));
