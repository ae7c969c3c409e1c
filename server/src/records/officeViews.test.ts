import { sql } from 'drizzle-orm';
import type { ReadingSet } from '../../../common/records/readingSet';
import { buildReading, buildReadingSet } from '../../../tests/support/buildReadingSet';
import { createProtocolClient } from '../../../tests/support/server/createProtocolClient';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';

const server = setUpTestServer();

async function pushAndQuery(viewName: string, readingSet: ReadingSet) {
  const { token } = await server.addMember();
  await createProtocolClient(server, token).save('reading_set', readingSet);
  const query = sql`select * from ${sql.identifier(viewName)} where set_id = ${readingSet.id}`;
  return (await server.database.execute(query)).rows;
}

it('marks the latest revision of a slot as the current reading', async () => {
  const readings = [buildReading('liquid_line', 38), buildReading('liquid_line', 39.5, { revision: 1 })];

  const rows = await pushAndQuery('readings', buildReadingSet({ readings }));

  expect(rows).toMatchObject([
    { slot: 'liquid_line', value_si: 39.5, is_current: true },
    { slot: 'liquid_line', value_si: 38, is_current: false },
  ]);
});

it('exposes the grade as typed columns', async () => {
  const readingSet = buildReadingSet();

  expect(await pushAndQuery('grades', readingSet)).toMatchObject([
    {
      is_current: true,
      charge_graded: true,
      charge_direction: 'on_target',
      subcooling_k: readingSet.evaluation.signals.subcoolingK,
    },
  ]);
});

it('marks a grade that predates a current reading', async () => {
  const readingSet = buildReadingSet();
  const readings = [...readingSet.readings, buildReading('liquid_line', 45, { revision: 1 })];

  expect(await pushAndQuery('grades', { ...readingSet, readings })).toMatchObject([{ is_current: false }]);
});

it('exposes each ranked fault as a row', async () => {
  const readingSet = buildReadingSet({ values: { liquid_line: 45, suction_line: 25 } });

  const [firstRow] = await pushAndQuery('fault_ranks', readingSet);

  expect(firstRow).toMatchObject({
    fault_code: 'undercharge',
    checks: readingSet.evaluation.faultRanks[0]?.checks,
  });
});
