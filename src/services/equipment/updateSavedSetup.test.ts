import { buildRecordFields } from '../../../tests/support/buildCompanyRecords';
import { buildReadingSet } from '../../../tests/support/buildReadingSet';
import { buildReadingSetFromSignals } from '../../../tests/support/buildReadingSetFromSignals';
import { openAccountWithHistory } from '../../../tests/support/openTestAccount';
import { updateSavedSetup } from './updateSavedSetup';

const equipmentId = buildRecordFields().id;
const healthySets = [1, 2, 3].map(() =>
  buildReadingSetFromSignals({ equipmentId, isHealthy: true, condenserTdK: 8 }),
);

async function attachSet(readingSet, ...equipmentIds) {
  const { records } = await openAccountWithHistory([...healthySets, readingSet]);
  let attachedSet;
  for (const id of equipmentIds) {
    attachedSet = await updateSavedSetup(records, readingSet.id, { equipmentId: id });
  }
  return attachedSet;
}

it("finds a fault with the unit's baseline that the general bands miss", async () => {
  const readingSet = buildReadingSetFromSignals({ condenserTdK: 13 });

  const { evaluation } = await attachSet(readingSet, equipmentId);

  expect(readingSet.evaluation.faultRanks).toEqual([]);
  expect(evaluation.faultRanks[0].faultCode).toBe('low_condenser_airflow');
});

it('drops the baseline when the unit is detached', async () => {
  const { unitBaseline } = await attachSet(buildReadingSet(), equipmentId, null);

  expect(unitBaseline).toBeNull();
});

it('clears the healthy mark of a set that moves to another unit', async () => {
  const { isHealthy } = await attachSet(
    buildReadingSet({ equipmentId, isHealthy: true }),
    buildRecordFields().id,
  );

  expect(isHealthy).toBe(false);
});
