import { randomUUID } from 'node:crypto';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { openAccountWithHistory } from '../../../tests/support/openTestAccount';
import { reviseReading } from './updateReadingSet';

async function reviseLiquidLine(readingSet, valueSI) {
  const { records } = await openAccountWithHistory([readingSet]);
  return reviseReading(records, readingSet.id, { id: randomUUID(), slot: 'liquid_line', valueSI });
}

it('appends a manual revision and leaves the stored readings unchanged', async () => {
  const readingSet = buildReadingSet();

  const { readings } = await reviseLiquidLine(readingSet, 45);

  expect(readings).toEqual([
    ...readingSet.readings,
    expect.objectContaining({ valueSI: 45, revision: 1, source: 'manual', validated: false }),
  ]);
});

it('grades the set again with the revised value', async () => {
  const { evaluation } = await reviseLiquidLine(buildReadingSet(), 45);

  expect(evaluation.grade).toEqual({ chargeGraded: true, chargeDirection: 'low' });
});
