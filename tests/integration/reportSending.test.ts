import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createUnitFormatter } from '../../common/units/formatter';
import { DEFAULT_UNITS } from '../../common/units/units';
import { reports } from '../../server/src/reports/tables';
import { cancelQueuedReport, listQueuedReports, queueReport } from '../../src/services/reports/queuedReports';
import { saveReportDraft } from '../../src/services/reports/reportDrafts';
import { createReportPreview, createReportRequest } from '../../src/services/reports/reportPreview';
import { sendReportLink } from '../../src/services/reports/sendReportLink';
import { buildReadingSet } from '../support/buildReadingSet';
import { buildComposition } from '../support/buildReport';
import { setUpTestServer } from '../support/server/setUpTestServer';
import { startSignedInPhone } from '../support/startPhone';
import { addTestPhoto } from '../support/testPhotos';

const DRAFT_ID = 'draft';

const server = setUpTestServer();
let phone, setId;
/** Receives the phone's `POST /reports` requests. */
let fetchReport;

beforeEach(async () => {
  fetchReport = jest.fn(fetch);
  const routeRequest = (url, init) => (url.endsWith('/reports') ? fetchReport : fetch)(url, init);
  phone = await startSignedInPhone(server, { adapters: { fetch: routeRequest } });
  setId = (await phone.account.records.create('reading_set', buildReadingSet({ label: 'Original' }))).id;
});

/** Stores a draft and returns its request, with a new id on each call. */
async function createRequest(channel, compositionOverrides = {}) {
  const { database } = phone.account;
  const composition = buildComposition({ readingSetIds: [setId], ...compositionOverrides });
  const draft = { composition, channel, recipient: 'pat@home.example' };
  const locale = { t: phone.services.i18n.t, formatter: createUnitFormatter(DEFAULT_UNITS.imperial) };
  await saveReportDraft(database, DRAFT_ID, draft);
  return createReportRequest(randomUUID(), await createReportPreview(database, locale, composition), draft);
}

const sendLink = async (composition?) =>
  sendReportLink(phone.crew, DRAFT_ID, await createRequest('link', composition));
const queueEmail = async (composition?) =>
  queueReport(phone.account, DRAFT_ID, await createRequest('email', composition));
const listServerReports = () =>
  server.database.select().from(reports).where(eq(reports.companyId, phone.member.companyId));

function dropNextResponse() {
  fetchReport.mockImplementationOnce(async (url, init) => {
    await fetch(url, init);
    throw new TypeError('Network request failed');
  });
}

it('syncs the set and its photo before it asks for a link', async () => {
  const photo = await addTestPhoto(phone.account, { setId });

  const { link } = await sendLink({ photoIds: [photo.id] });

  expect((await fetch(`${link}/photos/0`)).headers.get('content-type')).toBe('image/jpeg');
});

it('makes one report of a link that is retried after a lost response and a restart', async () => {
  await phone.syncNow();
  dropNextResponse();
  await expect(sendLink()).rejects.toThrow('unreachable');
  phone = await phone.restart();

  await sendLink();

  expect(await listServerReports()).toHaveLength(1);
});

it('sends the new text when the draft changes after a lost response', async () => {
  dropNextResponse();
  await expect(sendLink()).rejects.toThrow('unreachable');

  const report = await sendLink({ message: 'Corrected' });

  expect(report.composition.message).toBe('Corrected');
});

it('makes one report of an email that is retried after a lost response', async () => {
  await queueEmail();
  dropNextResponse();
  await expect(phone.syncNow()).rejects.toThrow('unreachable');

  await phone.syncNow();

  expect(await listServerReports()).toHaveLength(1);
  expect(phone.syncState.pendingCount).toBe(0);
});

it('does not claim to cancel an email that the server may have received', async () => {
  const request = await createRequest('email');
  await queueReport(phone.account, DRAFT_ID, request);
  dropNextResponse();
  await expect(phone.syncNow()).rejects.toThrow('unreachable');

  expect(await cancelQueuedReport(phone.account, request)).toBe(false);
});

it('sends a queued email as it was when it was queued', async () => {
  await queueEmail();
  await phone.account.records.update('reading_set', setId, () => ({ label: 'Edited' }));

  await phone.syncNow();

  expect(await listServerReports()).toMatchObject([{ subject: 'Original' }]);
});

it('sends a queued email whose set was deleted meanwhile', async () => {
  await queueEmail();
  await phone.account.records.remove('reading_set', setId);

  await phone.syncNow();

  expect(await listServerReports()).toHaveLength(1);
});

it('keeps a refused email with its reason, and sends the next one', async () => {
  const photo = await addTestPhoto(phone.account, { setId });
  await queueEmail({ photoIds: [photo.id] });
  await queueEmail();
  await phone.account.photos.remove(photo.id);

  await phone.syncNow();

  expect(await listQueuedReports(phone.account.database)).toMatchObject([{ refusal: 'not_synced' }]);
  expect(await listServerReports()).toHaveLength(1);
});

it('omits a chosen photo whose set is no longer chosen', async () => {
  const otherSet = await phone.account.records.create('reading_set', buildReadingSet());
  const photo = await addTestPhoto(phone.account, { setId: otherSet.id });

  const request = await createRequest('link', { photoIds: [photo.id] });

  expect(request.composition.photoIds).toEqual([]);
});

it('deletes the PDF files when the user leaves the company', async () => {
  await phone.services.sessionStore.leaveCompany(phone.crew);

  expect(phone.adapters.pdfExporter.deleteFiles).toHaveBeenCalled();
});
