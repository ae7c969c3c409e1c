import { act, screen } from '@testing-library/react-native';
import { createFakeBluetoothTransport } from '../../dev/probes/fakeBluetoothTransport';
import { createTestAdapters, METRIC_REGION } from './createTestAdapters';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Needs Jest's fake timers. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getTile(label) {
  return screen.getByRole('button', { name: new RegExp(`^${label}`) });
}

/** Launches the app in metric units, in range of `fakeProbes`, and starts readings. */
export async function startReadingsNear(fakeProbes, startButtonName = 'Start readings') {
  const bluetooth = createFakeBluetoothTransport(fakeProbes);
  const app = await renderApp(createTestAdapters({ bluetooth, region: METRIC_REGION }));
  await pressButton(startButtonName);
  return { ...app, bluetooth };
}

export async function openProbesScreen() {
  await pressButton('Probes');
  await advanceTime(1500);
}

export async function acceptSuggestions() {
  await pressButton(/^Use .*suggestion/);
  await pressButton('Done');
}

/** Accepts the suggestions for `fakeProbes` and returns to Live Readings. */
export async function startReadingsWith(fakeProbes) {
  const app = await startReadingsNear(fakeProbes);
  await openProbesScreen();
  await acceptSuggestions();
  return app;
}
