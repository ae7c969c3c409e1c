import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Client } from 'pg';
import { RECORD_SCHEMAS } from '../../common/records/entities';
import { createNodeDatabaseFiles } from '../../dev/device/nodeDatabaseFiles';
import { createSession } from '../../server/src/auth/sessions';
import { reports } from '../../server/src/reports/tables';
import { listReportDrafts, reportDraftSchema } from '../../src/services/reports/reportDrafts';
import { selectRecords } from '../../src/services/storage/recordTables';
import storedValues from '../fixtures/version1/storedValues.json';
import { createTemporaryDirectory, registerCleanup } from '../support/cleanup';
import { openTestAccount } from '../support/openTestAccount';
import { readIssues } from '../support/phoneActions';
import { createProtocolClient } from '../support/server/createProtocolClient';
import { startTestServer } from '../support/server/startTestServer';
import { createTestDatabase } from '../support/server/testDatabase';
import { createConnectedAdapters, startPhone } from '../support/startPhone';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version1');
const [MEMBER] = storedValues.installation.members;

/** Launches the current app on a copy of the fixture's files. */
async function startFixturePhone(
  api = { url: 'http://api.invalid', fetch: jest.fn().mockRejectedValue(new TypeError()) },
) {
  const databaseDirectory = createTemporaryDirectory();
  cpSync(path.join(FIXTURE_DIRECTORY, 'databases'), databaseDirectory, { recursive: true });
  const adapters = createConnectedAdapters(api, {
    databaseFiles: createNodeDatabaseFiles(databaseDirectory),
  });
  for (const [key, value] of Object.entries(storedValues)) {
    await adapters.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  const photoFiles = adapters.documentFiles.openDirectory(`photos_${MEMBER.companyId}_${MEMBER.userId}`);
  for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, 'photos'))) {
    await photoFiles.write(fileName, readFileSync(path.join(FIXTURE_DIRECTORY, 'photos', fileName)));
  }
  return startPhone(adapters);
}

/** Starts the current server, and so its migrations, on the fixture's database. */
async function startFixtureServer() {
  const { url, drop } = await createTestDatabase('template0');
  registerCleanup(drop);
  const client = new Client(url);
  await client.connect();
  await client.query(readFileSync(path.join(FIXTURE_DIRECTORY, 'server.sql'), 'utf8'));
  await client.end();

  const server = await startTestServer({ DATABASE_URL: url });
  registerCleanup(server.close);
  return { server, token: await createSession(server.database, MEMBER) };
}

describe("the phone's databases", () => {
  it('migrate to the schema of a new installation', async () => {
    const readSchema = ({ database }) => database.getAll('SELECT name, sql FROM sqlite_schema ORDER BY name');

    const phone = await startFixturePhone();

    expect(await readSchema(phone.account)).toEqual(await readSchema(await openTestAccount()));
  });

  it.each([
    ['company', 1],
    ['member', 2],
    ['site', 2],
    ['equipment', 1],
    ['job', 2],
    ['reading_set', 2],
    ['photo', 2],
    ['report', 1],
  ])('keep every %s record whole', async (entity, expectedCount) => {
    const records = await (await startFixturePhone()).listRecords(entity);

    expect(records).toHaveLength(expectedCount);
    expect(RECORD_SCHEMAS[entity].array().parse(records)).toEqual(records);
  });

  it('keep the signed-out history', async () => {
    const { localAccount } = (await startFixturePhone()).services.sessionStore.state.getState().session;

    expect(await selectRecords(localAccount.database, 'reading_set', '')).toMatchObject([
      { label: 'Home heat pump' },
    ]);
  });

  it('keep the edit that waits for review', async () => {
    const issues = await readIssues(await startFixturePhone());

    expect(issues).toMatchObject([{ reason: 'conflict', payload: { notes: 'Replaced the capacitor' } }]);
  });

  it('keep the report draft', async () => {
    const [{ draft }] = await listReportDrafts((await startFixturePhone()).account.database);

    expect(reportDraftSchema.parse(draft).composition.readingSetIds).toHaveLength(1);
  });
});

describe("the phone's stored values", () => {
  let phone;

  beforeEach(async () => {
    phone = await startFixturePhone();
  });

  it('restore the signed-in member', () => {
    expect(phone.member).toMatchObject(MEMBER);
  });

  it('restore the settings', () => {
    expect(phone.services.settingsStore.state.getState()).toMatchObject(storedValues.settings);
  });

  it('restore the known probes', () => {
    const { probes } = phone.services.probeManager.state.getState();

    expect(Object.values(probes)).toMatchObject(storedValues.knownProbes);
  });

  it('restore the measurement in progress', () => {
    const getContent = ({ setup, assignments, samples }) => ({
      setup,
      assignments,
      values: Object.values(samples).map(({ valueSI }) => valueSI),
    });

    const { draft } = phone.services.measurementStore.state.getState();

    expect(getContent(draft)).toMatchObject(getContent(storedValues.measurementDraft));
  });

  it('restore the live share that waits for its revocation', () => {
    expect(phone.services.sharePublisher.state.getState()).toMatchObject(storedValues.liveShare);
  });
});

describe("the server's database", () => {
  it('serves every record', async () => {
    const { server, token } = await startFixtureServer();

    const { changes } = await createProtocolClient(server, token).pullPage();

    expect(
      changes
        .map(({ entity }) => entity)
        .sort()
        .join(' '),
    ).toBe('company equipment job job member member photo reading_set report site');
  });

  it('serves the page of a sent report', async () => {
    const { server } = await startFixtureServer();
    const [{ link }] = await server.database.select().from(reports);

    const response = await server.request(`GET ${new URL(link).pathname}`);

    expect(response.body).toContain('Test Heating &amp; Air');
  });

  it("accepts the phone's Outbox, photo and queued report", async () => {
    const { server, token } = await startFixtureServer();
    const phone = await startFixturePhone(server);
    await phone.services.sessionStore.startSession({ member: MEMBER, token });
    const listServerRecords = (entity) => createProtocolClient(server, token).pull(entity);

    await phone.syncNow();

    expect(phone.syncState).toMatchObject({ pendingCount: 0, issueCount: 1 });
    expect(await listServerRecords('site')).toMatchObject([
      { name: 'Harbor Dental' },
      { name: 'Café Müller' },
    ]);
    expect(await listServerRecords('job')).toMatchObject([{ deleted: false }, { deleted: true }]);
    expect(await listServerRecords('reading_set')).toMatchObject([
      { readings: expect.arrayContaining([expect.objectContaining({ revision: 1, valueSI: 910 })]) },
      { label: 'Kitchen' },
    ]);
    expect(await listServerRecords('photo')).toHaveLength(2);
    expect(await listServerRecords('report')).toHaveLength(2);
  });
});
