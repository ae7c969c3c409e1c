import { eq, sql } from 'drizzle-orm';
import { shares } from '../../server/src/shares/tables';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { waitUntil } from '../support/server/waitUntil';
import {
  fetchSharedPressure,
  getSharingState,
  setSuctionPressure,
  startDefaultDraft,
  startSharingPhone,
} from '../support/shareActions';

const server = setUpTestServer();
let phone;

beforeEach(async () => {
  phone = await startSharingPhone(server);
});

/** Returns the first value that the viewer receives instead of `pressureKPa`. */
function waitForChangeFrom(pressureKPa) {
  return waitUntil(async () => {
    const received = await fetchSharedPressure(phone.share);
    return received !== pressureKPa && received;
  });
}

async function disconnectPhone() {
  phone.setConnected(false);
  await waitUntil(() => getSharingState(phone).hasLastRequestFailed);
}

it('sends a value that was typed offline after reconnecting', async () => {
  await disconnectPhone();
  setSuctionPressure(phone, 900);

  phone.setConnected(true);

  expect(await waitForChangeFrom(800)).toBe(900);
});

it('sends no value after an offline stop, and revokes the share after reconnecting', async () => {
  await disconnectPhone();
  phone.services.sharePublisher.stopSharing();
  setSuctionPressure(phone, 900);
  await waitUntil(() => getSharingState(phone).hasLastRequestFailed);

  phone.setConnected(true);

  expect(await waitForChangeFrom(800)).toBe('ended');
});

it('completes an offline stop after a restart', async () => {
  await disconnectPhone();
  phone.services.sharePublisher.stopSharing();

  (await phone.restart()).setConnected(true);

  expect(await waitForChangeFrom(800)).toBe('ended');
});

it('continues the same share after a restart', async () => {
  await server.database.update(shares).set({ sequence: 5000 }).where(eq(shares.id, phone.share.id));

  setSuctionPressure(await phone.restart(), 900);

  expect(await waitForChangeFrom(800)).toBe(900);
});

it("ends the share instead of sending another unit's values", async () => {
  startDefaultDraft(phone);
  setSuctionPressure(phone, 900);

  expect(await waitForChangeFrom(800)).toBe('ended');
});

it('ends the share on sign-out', async () => {
  await phone.services.sessionStore.signOut();

  expect(getSharingState(phone).activeShare).toBeNull();
  expect(await waitForChangeFrom(800)).toBe('ended');
});

it('tells the technician when the share expires', async () => {
  await server.database
    .update(shares)
    .set({ expiresAt: sql`now()` })
    .where(eq(shares.id, phone.share.id));

  await waitUntil(() => getSharingState(phone).activeShare === null);

  expect(getSharingState(phone).hasEndNotice).toBe(true);
});
