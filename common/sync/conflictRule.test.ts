import { correctClockSkew, decideConflict } from './conflictRule';

const EARLIER = '2027-01-08T09:00:00.000Z';
const NOON = '2027-01-08T12:00:00.000Z';
const LATER = '2027-01-08T15:00:00.000Z';

describe('correctClockSkew', () => {
  it("keeps the edit's age when the phone's clock is a day fast", () => {
    const request = { sentAt: '2027-01-09T12:00:00.000Z', receivedAt: new Date(NOON) };

    expect(correctClockSkew('2027-01-09T09:00:00.000Z', request)).toBe(EARLIER);
  });

  it('never returns a time after the request arrived', () => {
    expect(correctClockSkew(LATER, { sentAt: EARLIER, receivedAt: new Date(NOON) })).toBe(NOON);
  });
});

describe('decideConflict', () => {
  const stored = { version: 5, updatedAt: NOON, deleted: false, installationId: 'phone-a' };
  const concurrentEdit = { baseVersion: 4, updatedAt: EARLIER, deleted: false, installationId: 'phone-b' };

  it.each([
    ['an edit of the current version', 'no_conflict', { baseVersion: 5 }],
    [
      'an edit by the installation that wrote the current version',
      'no_conflict',
      { installationId: 'phone-a' },
    ],
    ['an earlier edit', 'stored_wins', { updatedAt: EARLIER }],
    ['an edit at the same time', 'stored_wins', { updatedAt: NOON }],
    ['a later edit', 'incoming_wins', { updatedAt: LATER }],
    ['an earlier deletion', 'incoming_wins', { deleted: true }],
  ])('decides %s as %s', (_case, expected, overrides) => {
    expect(decideConflict(stored, { ...concurrentEdit, ...overrides })).toBe(expected);
  });

  it('keeps a tombstone against an edit of its own version', () => {
    expect(decideConflict({ ...stored, deleted: true }, { ...concurrentEdit, baseVersion: 5 })).toBe(
      'stored_wins',
    );
  });
});
