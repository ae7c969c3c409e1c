/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { buildJob, buildSite } from '../../../tests/support/buildCompanyRecords';
import { openAccountWithRecords } from '../../../tests/support/openTestAccount';
import { listDaysWithJobs, listJobs } from './listJobs';
import { getWeek } from './scheduleDates';

const site = buildSite();

async function openSchedule(...jobs) {
  const { database } = await openAccountWithRecords({
    site: [site],
    job: jobs.map((job) => buildJob({ siteId: site.id, ...job })),
  });
  return database;
}

async function listStartTimes(database, day, assignee = null) {
  return (await listJobs(database, day, assignee)).map(({ job }) => job.scheduledFor);
}

beforeEach(() => setTimeZone('America/New_York'));

it('lists the earliest job first', async () => {
  const database = await openSchedule(
    { scheduledFor: '2027-01-08T19:00:00.000Z' },
    { scheduledFor: '2027-01-08T13:00:00.000Z' },
  );

  expect(await listStartTimes(database, '2027-01-08')).toEqual([
    '2027-01-08T13:00:00.000Z',
    '2027-01-08T19:00:00.000Z',
  ]);
});

it('returns each job with its site', async () => {
  const database = await openSchedule({});

  expect(await listJobs(database, '2027-01-08', null)).toMatchObject([{ site }]);
});

it("leaves out other members' jobs for an assignee", async () => {
  const database = await openSchedule({ assignee: 'sam' }, { assignee: 'dana' }, { assignee: null });

  expect(await listJobs(database, '2027-01-08', 'sam')).toMatchObject([{ job: { assignee: 'sam' } }]);
});

it('leaves out a deleted job', async () => {
  const database = await openSchedule({ deleted: true });

  expect(await listJobs(database, '2027-01-08', null)).toEqual([]);
});

it.each([
  [
    'the last hour of a 25-hour day',
    'America/New_York',
    '2027-11-08T04:30:00.000Z',
    '2027-11-07',
    '2027-11-08',
  ],
  [
    'midnight after a 23-hour day',
    'America/New_York',
    '2027-03-15T04:00:00.000Z',
    '2027-03-15',
    '2027-03-14',
  ],
  [
    'a repeated hour before midnight',
    'America/Santiago',
    '2027-04-04T03:30:00.000Z',
    '2027-04-03',
    '2027-04-04',
  ],
  [
    'a morning that is yesterday in UTC',
    'Pacific/Auckland',
    '2027-01-07T19:00:00.000Z',
    '2027-01-08',
    '2027-01-07',
  ],
])(
  'lists a job in %s on its local day only',
  async (_description, timeZone, scheduledFor, day, adjacentDay) => {
    setTimeZone(timeZone);
    const database = await openSchedule({ scheduledFor });

    expect(await listStartTimes(database, day)).toEqual([scheduledFor]);
    expect(await listStartTimes(database, adjacentDay)).toEqual([]);
  },
);

it('marks Sunday for a job that is on Monday in UTC', async () => {
  const database = await openSchedule({ scheduledFor: '2027-01-11T02:00:00.000Z' });

  expect(await listDaysWithJobs(database, getWeek('2027-01-08'), null)).toEqual(['2027-01-10']);
});
