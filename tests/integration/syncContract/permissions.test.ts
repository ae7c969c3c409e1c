import { buildEquipment, buildJob, buildSite } from '../../support/buildCompanyRecords';
import { buildReadingSet } from '../../support/buildReadingSet';
import { buildPushItem } from '../../support/server/createProtocolClient';
import { SYNC_BACKENDS } from '../../support/server/syncBackends';

describe.each(SYNC_BACKENDS)('permissions on $name', ({ setUpBackend }) => {
  const backend = setUpBackend();

  it.each([
    ['tech', { outcome: 'rejected', reason: 'forbidden' }],
    ['office', { outcome: 'applied' }],
    ['admin', { outcome: 'applied' }],
  ] as const)("answers the role %s deleting a colleague's reading set with %j", async (role, expected) => {
    const author = await backend.addPhone();
    const colleague = await backend.addPhone({ colleagueOf: author, role });
    const readingSet = await author.save('reading_set', buildReadingSet());

    const [result] = await colleague.push([buildPushItem('reading_set', { ...readingSet, deleted: true })]);

    expect(result).toMatchObject(expected);
  });

  it('keeps equal record and item ids of two companies apart', async () => {
    const phone = await backend.addPhone();
    const outsider = await backend.addPhone();
    const item = buildPushItem('site', buildSite({ name: 'Ours' }));
    await phone.push([item]);

    await outsider.push([{ ...item, payload: { ...item.payload, name: 'Theirs' } }]);

    expect(await phone.pull('site')).toMatchObject([{ name: 'Ours' }]);
    expect(await outsider.pull('site')).toMatchObject([{ name: 'Theirs' }]);
  });

  it.each(['siteId', 'equipmentId', 'assignee'] as const)(
    "rejects another company's id as %s",
    async (field) => {
      const owner = await backend.addPhone();
      const site = await owner.save('site', buildSite());
      const equipment = await owner.save('equipment', buildEquipment({ siteId: site.id }));
      const ownerIds = { siteId: site.id, equipmentId: equipment.id, assignee: owner.member.userId };
      const outsider = await backend.addPhone();
      const { id: siteId } = await outsider.save('site', buildSite());

      const [result] = await outsider.push([
        buildPushItem('job', buildJob({ siteId, [field]: ownerIds[field] })),
      ]);

      expect(result).toMatchObject({ reason: 'missing_parent', message: expect.stringContaining(field) });
    },
  );

  it('refuses an inactive seat', async () => {
    const phone = await backend.addPhone({ seatActive: false });

    await expect(phone.push([])).rejects.toMatchObject({ status: 403, code: 'seat_inactive' });
  });

  it('refuses a removed member', async () => {
    const phone = await backend.addPhone();

    await backend.removeMember(phone);

    await expect(phone.pullPage()).rejects.toMatchObject({ status: 403, code: 'membership_ended' });
  });
});
