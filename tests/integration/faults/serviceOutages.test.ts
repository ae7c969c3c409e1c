import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { runTransaction } from '../../../server/src/database/database';
import { registerCleanup } from '../../support/cleanup';
import { readRecord, saveReadingSet, saveSite } from '../../support/phoneActions';
import { queueTestReport } from '../../support/queueTestReport';
import { createProtocolClient } from '../../support/server/createProtocolClient';
import { findBlockedProcessId } from '../../support/server/findBlockedProcessId';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { startServerProcess } from '../../support/server/startServerProcess';
import { waitUntil } from '../../support/server/waitUntil';
import { startSignedInPhone } from '../../support/startPhone';
import { addTestPhoto, findListedPhoto } from '../../support/testPhotos';

const server = setUpTestServer();

/** Starts the phone's automatic sync, and calls `interrupt` when its push has written its rows but not committed. */
function interruptBeforeCommit(phone, interrupt) {
  return runTransaction(server.database, async (transaction) => {
    // This mode admits the push's SELECT FOR UPDATE and blocks its last statement, the counter's UPDATE.
    await transaction.execute(sql`lock table company_counters in share mode`);
    phone.crew.startAutomaticSync();
    await interrupt(await waitUntil(() => findBlockedProcessId(server.database)));
    await waitUntil(() => phone.syncState.error);
  });
}

function waitForRecovery(phone) {
  return waitUntil(() => !phone.syncState.error);
}

async function expectOneSyncedSet(phone) {
  const serverSets = await createProtocolClient(server, phone.credentials.token).pull('reading_set');
  expect(serverSets).toHaveLength(1);
  expect(await phone.listRecords('reading_set')).toEqual(serverSets);
}

describe('a phone that nobody touches', () => {
  it('repeats a push on another instance after the first is killed', async () => {
    const instance = await startServerProcess(server.environment);
    registerCleanup(() => instance.stop('SIGKILL'));
    const routeRequest = jest
      .fn(fetch)
      .mockImplementationOnce((url, init) => fetch(url.replace(server.url, instance.url), init));
    const phone = await startSignedInPhone(server, { adapters: { fetch: routeRequest } });
    await saveReadingSet(phone);

    await interruptBeforeCommit(phone, () => instance.stop('SIGKILL'));
    await waitForRecovery(phone);

    await expectOneSyncedSet(phone);
  });

  it('repeats a push whose database connection is cut', async () => {
    const phone = await startSignedInPhone(server);
    await saveReadingSet(phone);

    await interruptBeforeCommit(phone, (processId) =>
      server.database.execute(sql`select pg_terminate_backend(${processId})`),
    );
    await waitForRecovery(phone);

    await expectOneSyncedSet(phone);
  });

  it('uploads a photo when the media store returns', async () => {
    const phone = await startSignedInPhone(server);
    const photo = await addTestPhoto(phone.account, { siteId: (await saveSite(phone)).id });
    // A file in place of the company's directory fails every write.
    const blockingFilePath = path.join(server.environment.MEDIA_DIRECTORY, phone.member.companyId);
    writeFileSync(blockingFilePath, '');
    phone.crew.startAutomaticSync();
    await waitUntil(() => phone.syncState.error);

    rmSync(blockingFilePath);
    await waitForRecovery(phone);

    expect(await findListedPhoto(phone.account, photo)).toMatchObject({ uploadState: 'uploaded' });
  });
});

it('shows a report as queued during an SMTP outage, and as sent after it', async () => {
  const phone = await startSignedInPhone(server);
  const request = await queueTestReport(phone, await saveReadingSet(phone));
  async function pullDeliveryState() {
    await phone.syncNow();
    return (await readRecord(phone, 'report', request)).deliveryState;
  }
  server.smtpServer.setAvailable(false);
  await phone.syncNow();
  const failedTasks = sql`select from graphile_worker.jobs where last_error is not null`;
  await waitUntil(async () => (await server.database.execute(failedTasks)).rowCount);
  expect(await pullDeliveryState()).toBe('queued');

  server.smtpServer.setAvailable(true);
  await waitUntil(async () => (await pullDeliveryState()) === 'sent');

  expect(server.smtpServer.emails.filter(({ to }) => to === request.recipient)).toHaveLength(1);
});
