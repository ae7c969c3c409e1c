import { once } from 'node:events';
import { createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { createLocalEnvironment } from '../../../dev/server/createLocalEnvironment';
import { createDatabase, runTransaction } from '../../../server/src/database/database';
import { createLogger } from '../../../server/src/logger';
import { unlockAbandonedTasksTask } from '../../../server/src/tasks/unlockAbandonedTasksTask';
import { createTemporaryDirectory, registerCleanup } from '../../support/cleanup';
import { findBlockedProcessId } from '../../support/server/findBlockedProcessId';
import { sendTestReport } from '../../support/server/reportRequests';
import { startServerProcess } from '../../support/server/startServerProcess';
import { addTestMember, startTestServer } from '../../support/server/startTestServer';
import { createTestDatabase } from '../../support/server/testDatabase';
import { waitUntil } from '../../support/server/waitUntil';

const RECIPIENT = 'pat@home.example';

let database, databaseUrl, instance, report, smtpSocket;

/** An SMTP server that accepts a connection and never answers. */
async function startStalledSmtpServer() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(() => listener.close());
  return { url: `smtp://127.0.0.1:${listener.address().port}`, connection: once(listener, 'connection') };
}

// Each test starts with a server process that is in the middle of sending a report email.
beforeEach(async () => {
  const testDatabase = await createTestDatabase();
  registerCleanup(testDatabase.drop);
  databaseUrl = testDatabase.url;
  database = createDatabase({ url: databaseUrl, poolSize: 2, logger: createLogger('silent') });
  registerCleanup(() => database.$client.end());

  const smtpServer = await startStalledSmtpServer();
  const mediaDirectory = createTemporaryDirectory();
  const environment = createLocalEnvironment({
    databaseUrl,
    smtpUrl: smtpServer.url,
    port: 0,
    mediaDirectory,
  });
  instance = await startServerProcess({ ...environment, LOG_LEVEL: 'silent' });
  registerCleanup(() => instance.stop('SIGKILL'));

  report = await sendTestReport(instance, (await addTestMember(database)).token, { recipient: RECIPIENT });
  [smtpSocket] = await smtpServer.connection;
});

async function unlockTasksAfter(minutes) {
  await database.execute(
    sql`update graphile_worker._private_jobs set locked_at = now() - make_interval(mins => ${minutes}) where locked_at is not null`,
  );
  await unlockAbandonedTasksTask.run({}, { database });
}

async function isEmailLocked() {
  const { rowCount } = await database.execute(
    sql`select from graphile_worker.jobs where task_identifier = 'send_report_email' and locked_at is not null`,
  );
  return rowCount > 0;
}

it("sends a killed instance's email from another instance after five minutes", async () => {
  await instance.stop('SIGKILL');
  await unlockTasksAfter(4);
  expect(await isEmailLocked()).toBe(true);

  await unlockTasksAfter(5);
  const server = await startTestServer({ DATABASE_URL: databaseUrl });
  registerCleanup(server.close);

  expect((await server.takeEmail(RECIPIENT)).text).toContain(report.link);
});

it("keeps the instance running when the database is lost while a task's result is recorded", async () => {
  await runTransaction(database, async (transaction) => {
    await transaction.execute(sql`select from graphile_worker._private_jobs for update`);
    smtpSocket.destroy();
    const processId = await waitUntil(() => findBlockedProcessId(database));
    await transaction.execute(sql`select pg_terminate_backend(${processId}, 5000)`);
  });

  expect(await instance.isHealthy()).toBe(true);
  expect(await instance.stop()).toBe(0);
});
