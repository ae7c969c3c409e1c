import { randomUUID } from 'node:crypto';
import { FakeSyncServer } from '../../../dev/server/FakeSyncServer';
import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { createInterceptedFetch } from '../../../tests/support/interceptedFetch';
import { openTestAccount } from '../../../tests/support/openTestAccount';
import { waitUntil } from '../../../tests/support/server/waitUntil';
import { createApiClient } from '../api/apiClient';
import { ApiRequestError } from '../api/apiFailure';
import { createSyncService } from './syncService';

async function createSync(uploadQueues = []) {
  const server = new FakeSyncServer();
  const { member, token } = server.addMember();
  const { database, records } = await openTestAccount({ identity: member });
  const interceptor = createInterceptedFetch(server.fetch);
  const sync = createSyncService({
    api: createApiClient({
      apiUrl: 'http://api.invalid',
      fetch: interceptor.fetch,
      token,
      signal: new AbortController().signal,
    }),
    database,
    uploadQueues,
    userId: member.userId,
    installationId: randomUUID(),
    createId: randomUUID,
    requireAccess: jest.fn(),
    onCommit: jest.fn(),
  });
  const listBatchSizes = () =>
    interceptor.requests.flatMap(({ body }) => (body ? JSON.parse(body).items.length : []));
  return { sync, interceptor, listBatchSizes, saveSite: () => records.create('site', buildSite()) };
}

function createQueue(sendPending) {
  return { sendPending: jest.fn(sendPending), countPending: async () => 3 };
}

it('pushes an item once when several syncs are requested together', async () => {
  const { sync, saveSite, listBatchSizes } = await createSync();
  await saveSite();

  await Promise.all([sync.syncNow(), sync.syncNow(), sync.syncNow()]);

  expect(listBatchSizes()).toEqual([1]);
});

it('sends smaller batches after a timeout', async () => {
  const { sync, saveSite, interceptor, listBatchSizes } = await createSync();
  await Promise.all(Array.from({ length: 30 }, saveSite));
  interceptor.interceptOnce('/sync/push', () =>
    Promise.reject(new ApiRequestError({ code: 'timeout', message: '' })),
  );
  await sync.trySync();

  await sync.syncNow();

  expect(listBatchSizes()).toEqual([30, 20, 10]);
});

it('requests smaller pages after a timeout', async () => {
  const { sync, interceptor } = await createSync();
  interceptor.interceptOnce('/sync/pull', () =>
    Promise.reject(new ApiRequestError({ code: 'timeout', message: '' })),
  );
  await sync.trySync();

  await sync.syncNow();

  expect(interceptor.requests.at(-1).url).toContain('limit=20');
});

it('adds the items of an upload queue to the pending count', async () => {
  const { sync, saveSite } = await createSync([createQueue()]);
  await saveSite();

  await sync.refreshState();

  expect(sync.state.getState().pendingCount).toBe(4);
});

it('does not run an upload queue after a failed push', async () => {
  const queue = createQueue();
  const { sync, saveSite, interceptor } = await createSync([queue]);
  await saveSite();
  interceptor.intercept('/sync/push', () => new Response('', { status: 502 }));

  await sync.trySync();

  expect(queue.sendPending).not.toHaveBeenCalled();
});

it('pushes a record while an upload is still running', async () => {
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  const queue = createQueue(() => upload);
  const { sync, saveSite, listBatchSizes } = await createSync([queue]);
  void sync.syncNow();
  await waitUntil(() => queue.sendPending.mock.calls.length);
  await saveSite();

  void sync.syncNow();

  expect(await waitUntil(() => listBatchSizes()[0])).toBe(1);
  finishUpload();
  await sync.waitUntilIdle();
});
