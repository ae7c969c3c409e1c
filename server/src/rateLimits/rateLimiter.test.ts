import { sql } from 'drizzle-orm';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { deleteExpiredRowsTask } from '../tasks/deleteExpiredRowsTask';
import { consumeRateLimit, refundRateLimit } from './rateLimiter';
import { rateLimitCounters } from './tables';

const server = setUpTestServer();

const LIMIT = { name: 'test_limit', maxCount: 1, windowSeconds: 3600 };

const consumeLimit = (key = 'key') => consumeRateLimit(server.database, LIMIT, key);
const advanceOneHour = () =>
  server.database.update(rateLimitCounters).set({ expiresAt: sql`expires_at - interval '1 hour 1 second'` });

beforeEach(async () => {
  await server.database.delete(rateLimitCounters);
  await consumeLimit();
});

it('refuses a use past the limit and says when to retry', async () => {
  await expect(consumeLimit()).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  });
});

it('counts each key separately', async () => {
  await expect(consumeLimit('other key')).resolves.toBeUndefined();
});

it('starts again after the window', async () => {
  await advanceOneHour();

  await expect(consumeLimit()).resolves.toBeUndefined();
});

it('does not count a refunded use', async () => {
  await refundRateLimit(server.database, LIMIT, 'key');

  await expect(consumeLimit()).resolves.toBeUndefined();
});

it('has only its expired counters deleted by the cleanup task', async () => {
  await advanceOneHour();
  await consumeLimit('recent key');

  await deleteExpiredRowsTask.run({}, server.dependencies, { isLast: false });

  expect(await server.database.select().from(rateLimitCounters)).toMatchObject([{ key: 'recent key' }]);
});
