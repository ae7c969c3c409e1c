import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { seedDemoData } from '../../dev/server/seedDemoData';
import { jobs, readingSets } from '../../server/src/records/tables';
import { setUpTestServer } from '../support/server/setUpTestServer';

const server = setUpTestServer();

async function findJobDay(description: string) {
  const [job] = await server.database.select().from(jobs).where(eq(jobs.description, description));
  return dayjs(job.scheduledFor).format('YYYY-MM-DD');
}

it("moves today's jobs to the day of a later start", async () => {
  await seedDemoData(server.database, dayjs('2027-01-04'));

  await seedDemoData(server.database, dayjs('2027-01-10'));

  expect(await findJobDay('No cooling in the front office')).toBe('2027-01-10');
});

it('schedules the jobs after a Friday on Monday', async () => {
  await seedDemoData(server.database, dayjs('2027-01-08'));

  expect(await findJobDay('Economizer damper sticks')).toBe('2027-01-11');
});

it('leaves a job that a phone has edited on its day', async () => {
  const description = 'Outdoor coil icing up';
  await seedDemoData(server.database, dayjs('2027-01-04'));
  await server.database
    .update(jobs)
    .set({ installationId: crypto.randomUUID() })
    .where(eq(jobs.description, description));

  await seedDemoData(server.database, dayjs('2027-01-05'));

  expect(await findJobDay(description)).toBe('2027-01-04');
});

it('records on each reading set the fault that the app ranks first', async () => {
  await seedDemoData(server.database);

  const sets = await server.database.select().from(readingSets);

  expect(sets).not.toEqual([]);
  expect(sets.map(({ evaluation }) => evaluation.faultRanks[0]?.faultCode ?? null)).toEqual(
    sets.map(({ chosenFault }) => chosenFault),
  );
});
