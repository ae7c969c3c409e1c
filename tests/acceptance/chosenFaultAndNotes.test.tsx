import { screen } from '@testing-library/react-native';
import { buildReadingSet } from '../support/buildReadingSet';
import { openResult } from '../support/openResult';
import { pressButton, selectOption, typeText } from '../support/userActions';

async function saveChosenFault() {
  await pressButton('Save my call');
  await screen.findByRole('heading', { name: 'Result' });
}

it.each(['Low indoor airflow', 'No fault'])('records "%s", which the app did not list', async (faultName) => {
  await openResult(buildReadingSet());

  await pressButton('Record my call');
  await selectOption(faultName);
  await saveChosenFault();

  expect(await screen.findByText(faultName)).toBeOnTheScreen();
});

describe('another cause', () => {
  beforeEach(async () => {
    await openResult(buildReadingSet());
    await pressButton('Record my call');
    await selectOption('Another cause');
  });

  it("is recorded in the technician's words", async () => {
    await typeText('What is the cause?', 'Zone damper stuck shut');
    await saveChosenFault();

    expect(await screen.findByText('Zone damper stuck shut')).toBeOnTheScreen();
  });

  it('is refused without a name', async () => {
    await typeText('What is the cause?', '   ');
    await pressButton('Save my call');

    expect(await screen.findByText('Name the cause in a few words.')).toBeOnTheScreen();
  });
});

it('withdraws a recorded fault', async () => {
  await openResult(buildReadingSet({ chosenFault: 'overcharge' }));

  await pressButton('Change my call');
  await pressButton('Leave undecided');
  await saveChosenFault();

  expect(await screen.findByRole('button', { name: 'Record my call' })).toBeOnTheScreen();
});

it('shows saved notes on Result', async () => {
  await openResult(buildReadingSet());

  await pressButton('Notes');
  await typeText('Notes', 'Changed the filter');
  await pressButton('Save notes');

  expect(await screen.findByText('Changed the filter')).toBeOnTheScreen();
});
