import { screen } from '@testing-library/react-native';
import { buildReading, buildReadingSet } from '../support/buildReadingSet';
import { buildReadingSetFromSignals } from '../support/buildReadingSetFromSignals';
import { openResult } from '../support/openResult';
import { PASSED_VACUUM_TEST } from '../support/passedVacuumTest';
import { getTile } from '../support/probeActions';
import { chooseRefrigerant } from '../support/ptActions';
import { renderApp } from '../support/renderApp';
import {
  enterNumber,
  gradeReadings,
  openTab,
  pressButton,
  selectOption,
  typeText,
} from '../support/userActions';

/** The subcooling is 14.2 °F, slightly above the assumed target. */
async function gradeSlightOvercharge() {
  await renderApp();
  await gradeReadings({
    'Suction pressure': 130,
    'Liquid pressure': 390,
    'Suction line': 57,
    'Liquid line': 100.4,
    'Outdoor air': 95,
  });
}

it('grades a saved set again with the corrected refrigerant', async () => {
  await openResult(buildReadingSet({ refrigerantId: 'R-22' }));
  await pressButton('Correct the readings');
  await pressButton(/^Correct the setup/);

  await chooseRefrigerant('R-410A');
  await pressButton('Save setup');

  expect(await screen.findByRole('button', { name: /See result/ })).toHaveTextContent(/On target/);
});

it('clears a hot condenser once Result is told that the unit is old', async () => {
  await openResult(buildReadingSetFromSignals({ condenserTdK: 18 }));

  await pressButton(/^Efficiency/);
  await selectOption('Below 10 SEER');

  expect(await screen.findByText('These readings show no fault')).toBeOnTheScreen();
});

it('offers no correction or comparison of a vacuum decay test', async () => {
  await openResult(
    buildReadingSet({ vacuumTest: PASSED_VACUUM_TEST, readings: [buildReading('vacuum', 620)] }),
  );

  await pressButton('Readings and record');

  await screen.findByRole('button', { name: 'Delete reading set' });
  expect(screen.queryAllByText(/correct|Add a reading|Compare/i)).toHaveLength(0);
});

describe('the measurement in progress', () => {
  it('keeps a target entered on Result', async () => {
    await gradeSlightOvercharge();
    await enterNumber('Target subcooling', 14);
    await screen.findByText('Charge is on target');

    await pressButton('Back');
    await pressButton('Grade');

    expect(await screen.findByText('target 14 °F')).toBeOnTheScreen();
  });

  it('keeps a label entered with the notes', async () => {
    await gradeSlightOvercharge();
    await pressButton('Notes');
    await typeText('Label', 'Attic unit');
    await pressButton('Save notes');
    await screen.findByRole('heading', { name: 'Result' });

    await pressButton('Back');
    await pressButton('Edit setup');

    expect(await screen.findByDisplayValue('Attic unit')).toBeOnTheScreen();
  });

  it('takes a value that was corrected in its saved set', async () => {
    await gradeSlightOvercharge();
    await pressButton('Back');

    await correctLiquidLineInHistory(104);

    expect(getTile('Liquid line')).toHaveTextContent(/104°F/);
  });

  it('keeps a value that is newer than the corrected one', async () => {
    await gradeSlightOvercharge();
    await pressButton('Back');
    await enterNumber('Liquid line', 98);

    await correctLiquidLineInHistory(104);

    expect(getTile('Liquid line')).toHaveTextContent(/98°F/);
  });

  async function correctLiquidLineInHistory(valueF) {
    await openTab('History');
    await pressButton(/Manual/);
    await enterNumber('Liquid line', valueF);
    await screen.findByText(/^Was 100.4/);
    await openTab('Measure');
  }
});
