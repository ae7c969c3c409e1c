import { dequal } from 'dequal';
import type { ReadingSet } from '../../../common/records/readingSet';
import type { RecordContent } from '../../../common/records/recordFields';
import { resolveEquipmentFields } from '../equipment/resolveEquipmentFields';
import { evaluateReadingSet } from '../grading/evaluateReadingSet';
import { getSlotValues } from '../grading/slotValues';
import type { SqlExecutor } from '../storage/database';
import type { RecordStore } from '../storage/recordStore';
import { findRecord, selectRecords } from '../storage/recordTables';
import { getCompletedTest, INITIAL_EVACUATION } from '../vacuum/evacuation';
import { createCoilInput } from './createCoilInput';
import { measurementSetupSchema, type DraftCoil, type MeasurementSetup } from './measurementDraft';
import type { MeasurementState, MeasurementStore } from './measurementStore';
import { selectCoilSamples, selectIsSteadyState } from './selectors';

type ReadingSetContent = RecordContent<ReadingSet>;

interface SaveDependencies {
  measurementStore: MeasurementStore;
  records: RecordStore;
  createId: () => string;
}

/**
 * Saves one reading set for each coil of `coilIndexes` that has a value, in one transaction.
 * A coil that is unchanged since its last save returns that set again.
 */
export async function saveDraft(
  { measurementStore, records, createId }: SaveDependencies,
  coilIndexes: number[],
): Promise<ReadingSet[]> {
  const state = measurementStore.state.getState();
  const { draft } = state;
  if (!draft) {
    return [];
  }
  const readingSets = await records.runTransaction(async (writer, transaction) => {
    const savedSets: ReadingSet[] = [];
    for (const coil of draft.coils.filter(({ coilIndex }) => coilIndexes.includes(coilIndex))) {
      const equipmentFields = await resolveEquipmentFields(transaction, draft.setup, coil.coilIndex);
      const content = createContent({ ...draft.setup, ...equipmentFields }, coil, state, createId);
      const previousSet =
        coil.savedReadingSetId && (await findRecord(transaction, 'reading_set', coil.savedReadingSetId));
      const savedSet =
        previousSet && isSameMeasurement(previousSet, content)
          ? previousSet
          : await findInterruptedSave(transaction, content, draft.createdAt);
      if (savedSet) {
        savedSets.push(savedSet);
      } else if (content.readings.length > 0) {
        savedSets.push(await writer.create('reading_set', content));
      }
    }
    return savedSets;
  });
  measurementStore.markSaved(readingSets);
  return readingSets;
}

/** Returns the set of these very samples, if the app stopped after its commit and before the draft recorded it. */
async function findInterruptedSave(
  executor: SqlExecutor,
  content: ReadingSetContent,
  draftCreatedAt: string,
): Promise<ReadingSet | undefined> {
  const listSampleTimes = ({ readings }: ReadingSetContent): string[] =>
    readings.map(({ capturedAt }) => capturedAt);
  const recentSets = await selectRecords(
    executor,
    'reading_set',
    `WHERE deleted = 0 AND created_at >= ? AND record ->> 'coilIndex' = ?`,
    [draftCreatedAt, content.coilIndex],
  );
  return recentSets.find(
    (readingSet) =>
      dequal(listSampleTimes(readingSet), listSampleTimes(content)) && isSameMeasurement(readingSet, content),
  );
}

function createContent(
  { unitBaseline, ...setup }: MeasurementSetup & Pick<ReadingSet, 'unitBaseline'>,
  { coilIndex, coilName }: DraftCoil,
  state: MeasurementState,
  createId: () => string,
): ReadingSetContent {
  const evacuation = state.draft?.evacuation ?? INITIAL_EVACUATION;
  // The only reading of a decay test is its end value, whatever the probes have sent since.
  const samples = evacuation.decay
    ? { vacuum: evacuation.decay.lastSample }
    : selectCoilSamples(state, coilIndex);
  const input = {
    ...createCoilInput(setup, samples, selectIsSteadyState(state, coilIndex), createId),
    unitBaseline,
  };
  return {
    ...setup,
    ...input,
    coilIndex,
    coilName,
    notes: '',
    chosenFault: null,
    chosenFaultText: '',
    isHealthy: false,
    vacuumTest: getCompletedTest(evacuation),
    evaluation: evaluateReadingSet(input),
  };
}

function isSameMeasurement(first: ReadingSetContent, second: ReadingSetContent): boolean {
  const getMeasurement = (content: ReadingSetContent): unknown => ({
    setup: measurementSetupSchema.parse(content),
    values: getSlotValues(content.readings),
    coilName: content.coilName,
    isSteadyState: content.isSteadyState,
    vacuumTest: content.vacuumTest,
  });
  return dequal(getMeasurement(first), getMeasurement(second));
}
