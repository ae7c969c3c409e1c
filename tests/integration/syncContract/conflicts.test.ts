import { MAX_READING_COUNT } from '../../../common/records/readingSet';
import { buildSite } from '../../support/buildCompanyRecords';
import { buildReading, buildReadingSet } from '../../support/buildReadingSet';
import { buildPushItem } from '../../support/server/createProtocolClient';
import { SYNC_BACKENDS } from '../../support/server/syncBackends';

const DAY_MINUTES = 24 * 60;

function getTime(offsetMinutes: number) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

describe.each(SYNC_BACKENDS)('conflicts on $name', ({ setUpBackend }) => {
  const backend = setUpBackend();

  /** A colleague renamed the site 10 minutes ago. `phone` has not pulled that edit. */
  async function arrangeConcurrentEdit() {
    const colleague = await backend.addPhone();
    const phone = await backend.addPhone({ colleagueOf: colleague });
    const site = await colleague.save('site', buildSite(), { updatedAt: getTime(-60) });
    const serverSite = await colleague.save('site', { ...site, name: 'Theirs' }, { updatedAt: getTime(-10) });
    return { colleague, phone, serverSite, localSite: { ...site, name: 'Mine' } };
  }

  it('answers an earlier edit with a conflict and the current record', async () => {
    const { phone, localSite, serverSite } = await arrangeConcurrentEdit();

    const [result] = await phone.push([buildPushItem('site', localSite, { updatedAt: getTime(-20) })]);

    expect(result).toMatchObject({ outcome: 'conflict', record: serverSite });
  });

  it('applies a later edit and returns the edit that it overwrote', async () => {
    const { phone, localSite, serverSite } = await arrangeConcurrentEdit();

    const [result] = await phone.push([buildPushItem('site', localSite, { updatedAt: getTime(-5) })]);

    expect(result).toMatchObject({
      outcome: 'applied',
      record: { name: 'Mine' },
      overwrittenRecord: serverSite,
    });
  });

  it.each([-20, -5])('gives the same result to the replay of an edit made at %i minutes', async (minutes) => {
    const { phone, localSite } = await arrangeConcurrentEdit();
    const item = buildPushItem('site', localSite, { updatedAt: getTime(minutes) });
    const results = await phone.push([item]);

    expect(await phone.push([item])).toEqual(results);
  });

  it.each([
    { clock: 'a day fast', skewMinutes: DAY_MINUTES, editMinutes: -20, outcome: 'conflict' },
    { clock: 'a day slow', skewMinutes: -DAY_MINUTES, editMinutes: -5, outcome: 'applied' },
  ])('orders edits by real time when the clock is $clock', async ({ skewMinutes, editMinutes, outcome }) => {
    const { phone, localSite } = await arrangeConcurrentEdit();
    const item = buildPushItem('site', localSite, { updatedAt: getTime(skewMinutes + editMinutes) });

    const [result] = await phone.push([item], { sentAt: getTime(skewMinutes) });

    expect(result?.outcome).toBe(outcome);
  });

  it('applies an edit of the current version whatever its time', async () => {
    const { phone, localSite, serverSite } = await arrangeConcurrentEdit();
    const item = buildPushItem('site', localSite, {
      baseVersion: serverSite.version,
      updatedAt: getTime(-DAY_MINUTES),
    });

    const [result] = await phone.push([item]);

    expect(result?.outcome).toBe('applied');
  });

  it('applies a deletion that is earlier than a concurrent edit', async () => {
    const { phone, localSite } = await arrangeConcurrentEdit();

    const [result] = await phone.push([
      buildPushItem('site', { ...localSite, deleted: true }, { updatedAt: getTime(-20) }),
    ]);

    expect(result?.outcome).toBe('applied');
  });

  it('does not restore a deleted record', async () => {
    const { colleague, phone, localSite, serverSite } = await arrangeConcurrentEdit();
    await colleague.save('site', { ...serverSite, deleted: true }, { updatedAt: getTime(-5) });

    const [result] = await phone.push([buildPushItem('site', localSite)]);

    expect(result).toMatchObject({ outcome: 'conflict', record: { deleted: true } });
  });

  it('reports no conflict when two phones delete one record', async () => {
    const { colleague, phone, localSite, serverSite } = await arrangeConcurrentEdit();
    await colleague.save('site', { ...serverSite, deleted: true });

    const [result] = await phone.push([buildPushItem('site', { ...localSite, deleted: true })]);

    expect(result?.outcome).toBe('applied');
  });

  it('gives no new version to a record that is sent again unchanged', async () => {
    const { phone, serverSite } = await arrangeConcurrentEdit();

    const saved = await phone.save('site', serverSite, { baseVersion: 0, updatedAt: getTime(-20) });

    expect(saved).toEqual(serverSite);
  });

  it('publishes the new reading of an edit that loses', async () => {
    const author = await backend.addPhone();
    const office = await backend.addPhone({ colleagueOf: author, role: 'office' });
    const readingSet = await author.save('reading_set', buildReadingSet());
    await office.save('reading_set', { ...readingSet, notes: 'Invoice sent' });
    await office.pullPage();
    const readings = [...readingSet.readings, buildReading('liquid_line', 38, { revision: 1 })];

    await author.push([
      buildPushItem('reading_set', { ...readingSet, readings }, { updatedAt: getTime(-5) }),
    ]);

    expect(await office.pull('reading_set')).toMatchObject([{ notes: 'Invoice sent', readings }]);
  });

  it('keeps stored readings that an edit omits', async () => {
    const phone = await backend.addPhone();
    const readingSet = await phone.save('reading_set', buildReadingSet());

    const saved = await phone.save('reading_set', { ...readingSet, notes: 'Edited', readings: [] });

    expect(saved.readings).toEqual(readingSet.readings);
  });

  it('rejects a merge that exceeds the reading limit', async () => {
    const phone = await backend.addPhone();
    const readingSet = await phone.save('reading_set', buildReadingSet());
    const readings = Array.from({ length: MAX_READING_COUNT }, () => buildReading('liquid_line', 38));

    const [result] = await phone.push([buildPushItem('reading_set', { ...readingSet, readings })]);

    expect(result).toMatchObject({ reason: 'invalid', message: expect.stringContaining('500 readings') });
  });
});
