import { randomUUID } from 'node:crypto';
import { MAX_PUSH_BODY_BYTES, MAX_PUSH_ITEM_COUNT, SYNC_SCHEMA_VERSION } from '../../../common/sync/limits';
import { buildEquipment, buildJob, buildSite } from '../../support/buildCompanyRecords';
import { buildReadingSet } from '../../support/buildReadingSet';
import { buildPushItem } from '../../support/server/createProtocolClient';
import { SYNC_BACKENDS } from '../../support/server/syncBackends';

describe.each(SYNC_BACKENDS)('push to $name', ({ setUpBackend }) => {
  const backend = setUpBackend();

  it('sets the company and author, and keeps createdAt', async () => {
    const phone = await backend.addPhone();
    const site = buildSite({ companyId: randomUUID(), createdBy: randomUUID() });

    const [result] = await phone.push([buildPushItem('site', site)]);

    expect(result).toMatchObject({
      outcome: 'applied',
      serverFields: {
        companyId: phone.member.companyId,
        createdBy: phone.member.userId,
        createdAt: site.createdAt,
      },
    });
  });

  it('keeps the author when a colleague edits', async () => {
    const author = await backend.addPhone();
    const colleague = await backend.addPhone({ colleagueOf: author });
    const site = await author.save('site', buildSite());

    const edited = await colleague.save('site', {
      ...site,
      name: 'Renamed',
      createdBy: colleague.member.userId,
    });

    expect(edited.createdBy).toBe(author.member.userId);
  });

  it('applies a parent and its children from one batch', async () => {
    const phone = await backend.addPhone();
    const site = buildSite();
    const equipment = buildEquipment({ siteId: site.id });
    const readingSet = buildReadingSet({ siteId: site.id, equipmentId: equipment.id });

    const results = await phone.push([
      buildPushItem('site', site),
      buildPushItem('equipment', equipment),
      buildPushItem('reading_set', readingSet),
    ]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['applied', 'applied', 'applied']);
  });

  it('applies several edits of one record in batch order', async () => {
    const phone = await backend.addPhone();
    const site = buildSite();

    await phone.push(['First', 'Second', 'Third'].map((name) => buildPushItem('site', { ...site, name })));

    expect(await phone.pull('site')).toMatchObject([{ name: 'Third' }]);
  });

  it('answers a replayed item with the current record and changes nothing', async () => {
    const phone = await backend.addPhone();
    const site = buildSite({ name: 'Old name' });
    const item = buildPushItem('site', site);
    await phone.push([item]);
    const renamed = await phone.save('site', { ...site, name: 'New name' });

    const [result] = await phone.push([item]);

    expect(result).toEqual({ itemId: item.id, outcome: 'applied', record: renamed });
  });

  it('rejects a known item id with another payload', async () => {
    const phone = await backend.addPhone();
    const item = buildPushItem('site', buildSite({ name: 'Original' }));
    await phone.push([item]);

    const [result] = await phone.push([{ ...item, payload: { ...item.payload, name: 'Changed' } }]);

    expect(result).toMatchObject({ reason: 'item_id_reused', record: { name: 'Original' } });
  });

  it.each([
    ['name', buildPushItem('site', buildSite({ name: '' }))],
    [
      'readings.0.valueSI',
      buildPushItem('reading_set', buildReadingSet({ values: { suction_pressure: 1e6 } })),
    ],
    ['entity', { ...buildPushItem('site', buildSite()), entity: 'member' }],
    ['payload', { ...buildPushItem('site', buildSite()), payload: undefined }],
    ['recordId', buildPushItem('site', buildSite({ id: 'ABCDEF00-0000-4000-8000-000000000000' }))],
    ['siteId', buildPushItem('job', buildJob({ siteId: 'not-an-id' }))],
  ])('rejects an item with an invalid %s and applies the next one', async (field, invalidItem) => {
    const phone = await backend.addPhone();

    const results = await phone.push([invalidItem, buildPushItem('site', buildSite())]);

    expect(results).toMatchObject([
      { outcome: 'rejected', reason: 'invalid', message: expect.stringContaining(field), record: null },
      { outcome: 'applied' },
    ]);
  });

  it('returns the whole record after removing a NUL byte and a truncated emoji', async () => {
    const phone = await backend.addPhone();

    const [result] = await phone.push([buildPushItem('site', buildSite({ name: 'Ro\u0000of\ud83d' }))]);

    expect(result).toMatchObject({ outcome: 'applied', record: { name: 'Roof' } });
  });

  it('keeps a field that the payload omits', async () => {
    const phone = await backend.addPhone();
    const site = await phone.save('site', buildSite({ lat: 43.6 }));

    await phone.save('site', site, { payload: { ...site, name: 'Renamed', lat: undefined } });

    expect(await phone.pull('site')).toMatchObject([{ name: 'Renamed', lat: 43.6 }]);
  });

  it('rejects the child of a rejected parent', async () => {
    const phone = await backend.addPhone();
    const site = buildSite({ name: '' });

    const results = await phone.push([
      buildPushItem('site', site),
      buildPushItem('job', buildJob({ siteId: site.id })),
    ]);

    expect(results[1]).toMatchObject({ outcome: 'rejected', reason: 'missing_parent' });
  });

  it('accepts a reading set for a deleted site', async () => {
    const phone = await backend.addPhone();
    const site = await phone.save('site', buildSite({ deleted: true }));

    const [result] = await phone.push([buildPushItem('reading_set', buildReadingSet({ siteId: site.id }))]);

    expect(result?.outcome).toBe('applied');
  });

  it('names the item limit when a batch exceeds it', async () => {
    const phone = await backend.addPhone();
    const items = Array.from({ length: MAX_PUSH_ITEM_COUNT + 1 }, () => ({ id: randomUUID() }));

    await expect(phone.push(items)).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(/items.*500/),
    });
  });

  it('names the byte limit when a body exceeds it', async () => {
    const phone = await backend.addPhone();
    const item = buildPushItem('site', buildSite({ address: 'x'.repeat(MAX_PUSH_BODY_BYTES) }));

    await expect(phone.push([item])).rejects.toMatchObject({
      status: 413,
      message: expect.stringContaining(String(MAX_PUSH_BODY_BYTES)),
    });
  });

  it('refuses a schema version that is newer than its own', async () => {
    const phone = await backend.addPhone();

    const push = phone.push([], { schemaVersion: SYNC_SCHEMA_VERSION + 1 });

    await expect(push).rejects.toMatchObject({ code: 'unsupported_schema_version' });
  });
});
