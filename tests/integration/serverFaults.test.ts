import { sql } from 'drizzle-orm';
import { buildSite } from '../support/buildCompanyRecords';
import { buildPushItem, createProtocolClient } from '../support/server/createProtocolClient';
import { interruptRequest } from '../support/server/interruptRequest';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { startServerProcess } from '../support/server/startServerProcess';
import { waitUntil } from '../support/server/waitUntil';

const server = setUpTestServer();

const TERMINATE_OTHER_CONNECTIONS = sql`
  select pg_terminate_backend(pid, 5000) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;

describe('cut database connections', () => {
  it('fail a running push with 503, and its retry succeeds', async () => {
    const { token, member } = await server.addMember();
    const phone = createProtocolClient(server, token);
    const items = [buildPushItem('site', buildSite())];

    const push = interruptRequest(server.database, {
      companyId: member.companyId,
      request: () => phone.push(items),
      whileBlocked: ({ transaction }) => transaction.execute(TERMINATE_OTHER_CONNECTIONS),
    });

    await expect(push).rejects.toMatchObject({ status: 503, code: 'unavailable' });
    expect(await phone.push(items)).toMatchObject([{ outcome: 'applied' }]);
  });

  it('do not stop email delivery', async () => {
    const { email } = (await server.addMember()).member;
    await server.database.execute(TERMINATE_OTHER_CONNECTIONS);

    await server.request('POST /auth/code', { body: { email } });

    expect((await server.takeEmail(email)).signInCode).toMatch(/^\d{6}$/);
  });
});

describe('a second instance', () => {
  let instance: Awaited<ReturnType<typeof startServerProcess>>;

  beforeEach(async () => {
    instance = await startServerProcess(server.environment);
  });
  afterEach(() => instance.stop('SIGKILL'));

  it('finishes a running push on SIGTERM and exits with code 0', async () => {
    const { token, member } = await server.addMember();
    let exitCode;

    const results = await interruptRequest(server.database, {
      companyId: member.companyId,
      request: () => createProtocolClient(instance, token).push([buildPushItem('site', buildSite())]),
      async whileBlocked() {
        exitCode = instance.stop('SIGTERM');
        await waitUntil(async () => !(await instance.isHealthy()));
      },
    });

    expect(results).toMatchObject([{ outcome: 'applied' }]);
    expect(await exitCode).toBe(0);
  });

  it('that is killed during a push leaves the batch to be stored once by another', async () => {
    const { token, member } = await server.addMember();
    const items = [buildPushItem('site', buildSite())];
    const killedPush = interruptRequest(server.database, {
      companyId: member.companyId,
      request: () => createProtocolClient(instance, token).push(items),
      whileBlocked: () => instance.stop('SIGKILL'),
    });
    await expect(killedPush).rejects.toThrow('fetch failed');
    const phone = createProtocolClient(server, token);

    await phone.push(items);

    expect(await phone.pull('site')).toHaveLength(1);
  });
});
