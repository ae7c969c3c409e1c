import { execFile } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { eq } from 'drizzle-orm';
import { readingSets } from '../../../server/src/records/tables';
import { requestSignInCode } from '../../../src/services/auth/authRequests';
import { downloadPhoto } from '../../../src/services/photos/photoFiles';
import { revokeReport } from '../../../src/services/reports/sentReports';
import { createTemporaryDirectory } from '../../support/cleanup';
import { editRecord, saveReadingSet, saveSite, startCrew, syncInOrder } from '../../support/phoneActions';
import { createProtocolClient } from '../../support/server/createProtocolClient';
import { sendTestReport } from '../../support/server/reportRequests';
import { runAdminCommand } from '../../support/server/runAdminCommand';
import { setUpTestServer } from '../../support/server/setUpTestServer';
import { startSignedInPhone } from '../../support/startPhone';
import { addTestPhoto } from '../../support/testPhotos';

const server = setUpTestServer();

const runProgram = promisify(execFile);
const listServerRecords = (phone, entity) =>
  createProtocolClient(server, phone.credentials.token).pull(entity);

function runAdmin(...commandArguments) {
  return runAdminCommand(server.database, commandArguments);
}

/** Backs up the database and the media store. Returns the function that restores both and starts an epoch. */
async function createBackup() {
  const { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory } = server.environment;
  const dumpPath = path.join(createTemporaryDirectory(), 'database.dump');
  const mediaBackupDirectory = createTemporaryDirectory();
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, databaseUrl]);
  cpSync(mediaDirectory, mediaBackupDirectory, { recursive: true });

  return async function restoreBackup() {
    // The test server stays up, so the schema of its task queue, which it polls, is left in place.
    const options = ['--clean', '--single-transaction', '--schema=public'];
    await runProgram('pg_restore', [...options, '--dbname', databaseUrl, dumpPath]);
    rmSync(mediaDirectory, { recursive: true });
    cpSync(mediaBackupDirectory, mediaDirectory, { recursive: true });
    await runAdmin('start-epoch');
  };
}

async function signInAgain({ services, member: { email } }) {
  await requestSignInCode(services.publicApi, { email });
  await services.sessionStore.signIn({ email, code: (await server.takeEmail(email)).signInCode });
}

it('gives a new phone the site, set and photo that the backup lacks', async () => {
  const phone = await startSignedInPhone(server);
  const restoreBackup = await createBackup();
  const site = await saveSite(phone);
  const { id: setId, readings } = await saveReadingSet(phone, { siteId: site.id });
  const photo = await addTestPhoto(phone.account, { setId });
  await phone.syncNow();
  const image = await downloadPhoto(phone.crew.api, photo.id, 'full');
  await restoreBackup();
  expect(await listServerRecords(phone, 'site')).toEqual([]);
  const newPhone = await startSignedInPhone(server, { colleagueOf: phone });

  await syncInOrder(phone, newPhone);

  expect(await newPhone.listRecords('reading_set')).toMatchObject([{ siteId: site.id, readings }]);
  expect(await downloadPhoto(newPhone.crew.api, photo.id, 'full')).toEqual(image);
});

it('uploads a photo whose record is in the backup and whose file is not', async () => {
  const { phone, site } = await startCrew(server);
  const photo = await addTestPhoto(phone.account, { siteId: site.id });
  await phone.syncNow();
  const image = await downloadPhoto(phone.crew.api, photo.id, 'full');
  rmSync(path.join(server.environment.MEDIA_DIRECTORY, phone.member.companyId), { recursive: true });
  await runAdmin('start-epoch');

  await phone.syncNow();

  expect(await downloadPhoto(phone.crew.api, photo.id, 'full')).toEqual(image);
});

it("recovers the office's edit of a set whose author had not pulled it", async () => {
  const { phone, colleague: officePhone, readingSet } = await startCrew(server);
  const restoreBackup = await createBackup();
  await editRecord(officePhone, 'reading_set', readingSet, { notes: 'Quoted' });
  await officePhone.syncNow();
  await restoreBackup();

  await syncInOrder(officePhone, phone);

  expect(await listServerRecords(phone, 'reading_set')).toMatchObject([{ notes: 'Quoted' }]);
});

it("repeats the office's deletion of a technician's photo", async () => {
  const { phone, colleague: officePhone, site } = await startCrew(server);
  const photo = await addTestPhoto(phone.account, { siteId: site.id });
  await syncInOrder(phone, officePhone);
  const restoreBackup = await createBackup();
  await officePhone.account.photos.remove(photo.id);
  await officePhone.syncNow();
  await restoreBackup();

  await officePhone.syncNow();

  expect(await listServerRecords(phone, 'photo')).toMatchObject([{ deleted: true }]);
});

it("recovers a removed member's set from a colleague's phone", async () => {
  const phone = await startSignedInPhone(server);
  const author = await startSignedInPhone(server, { colleagueOf: phone });
  const restoreBackup = await createBackup();
  const { id } = await saveReadingSet(author);
  await author.syncNow();
  await runAdmin('remove-member', author.member.email);
  await phone.syncNow();
  await restoreBackup();

  await phone.syncNow();

  expect(await listServerRecords(phone, 'reading_set')).toMatchObject([{ id }]);
});

it('recovers the work of a member who was added after the backup', async () => {
  const phone = await startSignedInPhone(server);
  const restoreBackup = await createBackup();
  const newMemberPhone = await startSignedInPhone(server, { colleagueOf: phone });
  const { companyId, email, name } = newMemberPhone.member;
  const { id } = await saveReadingSet(newMemberPhone);
  await newMemberPhone.syncNow();
  await restoreBackup();
  await runAdmin('add-member', companyId, email, name);

  await signInAgain(newMemberPhone);
  await newMemberPhone.syncNow();

  expect(await listServerRecords(phone, 'reading_set')).toMatchObject([{ id }]);
});

it('recovers a company that was created after the backup', async () => {
  const restoreBackup = await createBackup();
  const { phone, readingSet } = await startCrew(server);
  const { companyId, companyName, email, name } = phone.member;
  await restoreBackup();
  await runAdmin('create-company', companyName, '--id', companyId);
  await runAdmin('add-member', companyId, email, name);

  await signInAgain(phone);
  await phone.syncNow();

  expect(
    await server.database.select().from(readingSets).where(eq(readingSets.id, readingSet.id)),
  ).toHaveLength(1);
});

it('closes the link of a report that was revoked after the backup', async () => {
  const phone = await startSignedInPhone(server);
  const report = await sendTestReport(server, phone.credentials.token);
  await phone.syncNow();
  const restoreBackup = await createBackup();
  await revokeReport(phone.crew, report.id);
  await restoreBackup();

  await phone.syncNow();

  expect((await fetch(report.link)).ok).toBe(false);
});

it('syncs although the backup lacks a report that the phone revoked', async () => {
  const phone = await startSignedInPhone(server);
  const restoreBackup = await createBackup();
  await revokeReport(phone.crew, (await sendTestReport(server, phone.credentials.token)).id);
  await phone.syncNow();
  await restoreBackup();

  await phone.syncNow();

  expect(await listServerRecords(phone, 'reading_set')).toHaveLength(1);
});
