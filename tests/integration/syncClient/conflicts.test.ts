import { isEvaluationCurrent } from '../../../common/sync/mergeReadingSets';
import { evaluateReadingSet } from '../../../src/services/grading/evaluateReadingSet';
import { dropResponse } from '../../support/interceptedFetch';
import {
  backdatePendingEdits,
  correctReading,
  discardFirstIssue,
  editRecord,
  readIssues,
  readRecord,
  retryFirstIssue,
  saveReadingSet,
  startCrew,
  syncInOrder,
} from '../../support/phoneActions';
import { createProtocolClient } from '../../support/server/createProtocolClient';
import { setUpTestServer } from '../../support/server/setUpTestServer';

const server = setUpTestServer();

describe('concurrent notes', () => {
  async function editConcurrently() {
    const crew = await startCrew(server);
    await editRecord(crew.phone, 'reading_set', crew.readingSet, { notes: 'Earlier' });
    await backdatePendingEdits(crew.phone);
    await editRecord(crew.colleague, 'reading_set', crew.readingSet, { notes: 'Later' });
    return crew;
  }

  it('shows the later edit and keeps the earlier one for review', async () => {
    const { phone, colleague, readingSet } = await editConcurrently();

    await syncInOrder(colleague, phone);

    expect(await readRecord(phone, 'reading_set', readingSet)).toMatchObject({ notes: 'Later' });
    expect(await readIssues(phone)).toMatchObject([{ reason: 'conflict', payload: { notes: 'Earlier' } }]);
  });

  it('keeps an overwritten edit for review on the phone that overwrote it', async () => {
    const { phone, colleague } = await editConcurrently();

    await syncInOrder(phone, colleague);

    expect(await readIssues(colleague)).toMatchObject([
      { reason: 'overwrite', payload: { notes: 'Earlier' } },
    ]);
  });

  it('gives the crew the losing edit after a retry', async () => {
    const { phone, colleague, readingSet } = await editConcurrently();
    await syncInOrder(colleague, phone);

    await retryFirstIssue(phone);
    await syncInOrder(phone, colleague);

    expect(await readRecord(colleague, 'reading_set', readingSet)).toMatchObject({ notes: 'Earlier' });
    expect(phone.syncState.issueCount).toBe(0);
  });

  it('keeps the winning edit after a discard', async () => {
    const { phone, colleague, readingSet } = await editConcurrently();
    await syncInOrder(colleague, phone);

    await discardFirstIssue(phone);

    expect(await readRecord(phone, 'reading_set', readingSet)).toMatchObject({ notes: 'Later' });
    expect(await readIssues(phone)).toEqual([]);
  });
});

describe('concurrent corrections of different readings', () => {
  async function correctConcurrently() {
    const crew = await startCrew(server);
    await correctReading(crew.phone, crew.readingSet, 'suction_line', 25);
    await correctReading(crew.colleague, crew.readingSet, 'liquid_line', 45);
    return crew;
  }

  it('leaves nothing to review', async () => {
    const { phone, colleague } = await correctConcurrently();

    await syncInOrder(colleague, phone);

    expect(await readIssues(phone)).toEqual([]);
  });

  it('sends the evaluation of the merged readings to the server', async () => {
    const { phone, colleague } = await correctConcurrently();

    await syncInOrder(colleague, phone);

    const [serverSet] = await createProtocolClient(server, phone.credentials.token).pull('reading_set');
    expect(isEvaluationCurrent(serverSet)).toBe(true);
  });

  it('evaluates a pulled set whose stored evaluation predates the merge', async () => {
    const { phone, colleague, readingSet } = await correctConcurrently();
    await colleague.syncNow();
    phone.interceptor.interceptOnce('/sync/push', dropResponse);
    await phone.crew.sync.trySync();

    await colleague.syncNow();

    const mergedSet = await readRecord(colleague, 'reading_set', readingSet);
    expect(mergedSet.readings).toHaveLength(readingSet.readings.length + 2);
    expect(mergedSet.evaluation).toEqual(evaluateReadingSet(mergedSet));
  });
});

it('keeps the evaluation from another engine version while its readings are current', async () => {
  const { phone, colleague, readingSet } = await startCrew(server);
  await editRecord(colleague, 'reading_set', readingSet, {
    evaluation: { ...readingSet.evaluation, engineVersion: 99 },
  });

  await syncInOrder(colleague, phone);

  expect(await readRecord(phone, 'reading_set', readingSet)).toMatchObject({
    evaluation: { engineVersion: 99 },
  });
});

describe('a site that a colleague deleted', () => {
  async function deleteSite() {
    const crew = await startCrew(server);
    await crew.colleague.account.records.remove('site', crew.site.id);
    await crew.colleague.syncNow();
    return crew;
  }

  it('stays deleted after an offline edit, which is kept for review', async () => {
    const { phone, site } = await deleteSite();
    await editRecord(phone, 'site', site, { name: 'Renamed' });

    await phone.syncNow();

    expect(await readRecord(phone, 'site', site)).toBeNull();
    expect(await readIssues(phone)).toMatchObject([{ reason: 'deleted', payload: { name: 'Renamed' } }]);
  });

  it('becomes a new site when the edit is retried', async () => {
    const { phone, colleague, site } = await deleteSite();
    await editRecord(phone, 'site', site, { name: 'Renamed' });
    await phone.syncNow();

    await retryFirstIssue(phone);
    await syncInOrder(phone, colleague);

    expect(await colleague.listRecords('site')).toContainEqual(
      expect.objectContaining({ name: 'Renamed', deleted: false }),
    );
  });

  it('still accepts a reading set that was taken there', async () => {
    const { phone, colleague, site } = await deleteSite();
    const readingSet = await saveReadingSet(phone, { siteId: site.id });

    await syncInOrder(phone, colleague);

    expect(await readRecord(colleague, 'reading_set', readingSet)).not.toBeNull();
  });
});
