import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterNumber, pressButton } from '../support/userActions';

async function launchWithTypedValue() {
  const app = await renderApp();
  await pressButton('Start readings');
  await enterNumber('Liquid pressure', 340);
  return app;
}

function advanceClock(minuteCount) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + minuteCount * 60_000);
}

afterEach(() => Date.now.mockRestore?.());

it('reopens the draft after the app is killed', async () => {
  const { restartApp } = await launchWithTypedValue();

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Liquid pressure' })).toHaveTextContent(/340psig/);
});

it('asks whether to resume a draft at a launch after 30 idle minutes', async () => {
  const { restartApp } = await launchWithTypedValue();
  advanceClock(30);

  await restartApp();

  expect(screen.getByText('Resume these readings?')).toBeOnTheScreen();
});

it('asks whether to resume a draft after 30 minutes in the background', async () => {
  const { adapters } = await launchWithTypedValue();

  await act(async () => adapters.appLifecycle.emit(false));
  advanceClock(30);
  await act(async () => adapters.appLifecycle.emit(true));

  expect(await screen.findByText('Resume these readings?')).toBeOnTheScreen();
});

it('shows the age of a resumed value', async () => {
  const { restartApp } = await launchWithTypedValue();
  advanceClock(45);
  await restartApp();

  await pressButton('Resume');

  expect(await screen.findByText('Manual · 45 min ago')).toBeOnTheScreen();
});

it('begins an empty draft with Start readings', async () => {
  await launchWithTypedValue();
  await pressButton('Back');

  await pressButton('Start readings');

  expect(await screen.findByRole('button', { name: 'Liquid pressure' })).toHaveTextContent(/Tap to add/);
});

it('keeps unsaved values when the user declines to discard them', async () => {
  const { adapters } = await launchWithTypedValue();
  adapters.dialogs.confirm.mockResolvedValue(false);
  await pressButton('Back');

  await pressButton('Start readings');
  await pressButton('Resume');

  expect(await screen.findByRole('button', { name: 'Liquid pressure' })).toHaveTextContent(/340psig/);
});
