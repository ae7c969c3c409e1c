import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildReadingSetFromSignals } from '../support/buildReadingSetFromSignals';
import { createTestAdapters } from '../support/createTestAdapters';
import { createFailingDatabaseFiles } from '../support/failingDatabaseFiles';
import { openResult, openResultFromHistory } from '../support/openResult';
import { pressButton, selectOption } from '../support/userActions';

const HIGH_STANDING_PRESSURE = /^Standing saturation is more than 3\.6\s°F above the air/;
const NORMAL_STANDING_PRESSURE = /^Standing saturation is within/;

const buildTiedSet = (overrides) =>
  buildReadingSetFromSignals({ subcoolingK: 12, condenserTdK: 18, ...overrides });

function getRankedFaultNames() {
  return screen
    .getAllByRole('heading', { name: /^(Overcharge|Non-condensables)$/ })
    .map(({ props }) => props.children);
}

async function answerDecidingMeasurement(finding) {
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Enter the result' })[0]);
  await selectOption(finding);
}

it.each([
  ['Non-condensables', HIGH_STANDING_PRESSURE, /^Non-condensables can make the charge read wrong/],
  ['Overcharge', NORMAL_STANDING_PRESSURE, /^Recover refrigerant/],
])('narrows an ambiguous result to %s by answering', async (faultName, finding, expectedNextStep) => {
  await openResult(buildTiedSet());

  await answerDecidingMeasurement(finding);

  expect(await screen.findByText(expectedNextStep)).toBeOnTheScreen();
  expect(screen.queryAllByText('Ambiguous')).toHaveLength(0);
  expect(getRankedFaultNames()[0]).toBe(faultName);
});

it('says how to take a check', async () => {
  await openResult(buildTiedSet());

  await pressButton('Answer: Standing pressure test');

  expect(await screen.findByText(/^Stop the compressor and run the condenser fan/)).toBeOnTheScreen();
});

it('ranks again when an answer is changed', async () => {
  await openResult(buildTiedSet({ checkAnswers: { standing_pressure: 'yes' } }));

  await pressButton('Change: Standing pressure test');
  await selectOption(NORMAL_STANDING_PRESSURE);

  await waitFor(() => expect(getRankedFaultNames()).toEqual(['Overcharge', 'Non-condensables']));
});

it('restores the tie when the answer is cleared', async () => {
  await openResult(buildTiedSet({ checkAnswers: { standing_pressure: 'yes' } }));

  await pressButton('Change: Standing pressure test');
  await pressButton('Clear my answer');

  expect(await screen.findAllByText('Ambiguous')).toHaveLength(2);
});

it('keeps an answer as evidence after a restart', async () => {
  const { restartApp } = await openResult(buildTiedSet());
  await answerDecidingMeasurement(HIGH_STANDING_PRESSURE);
  await screen.findByRole('button', { name: 'Change: Standing pressure test' });

  await restartApp();
  await openResultFromHistory();

  expect(screen.getByText(HIGH_STANDING_PRESSURE)).toBeOnTheScreen();
});

it('reports an answer that could not be saved', async () => {
  const adapters = createTestAdapters();
  const { failure, databaseFiles } = createFailingDatabaseFiles(adapters.databaseFiles);
  await openResult(buildTiedSet(), { ...adapters, databaseFiles });

  failure.isActive = true;
  await answerDecidingMeasurement(HIGH_STANDING_PRESSURE);

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
});
