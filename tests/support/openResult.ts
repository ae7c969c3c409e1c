import { screen } from '@testing-library/react-native';
import { renderAppWithHistory } from './renderApp';
import { openTab, pressButton } from './userActions';

/** Opens the Result of the only set in History. */
export async function openResultFromHistory() {
  await openTab('History');
  await pressButton(/Manual/);
  await pressButton(/See result/);
  await screen.findByRole('button', { name: 'Readings and record' });
}

/** Launches the app with `readingSet` saved, and opens its Result. */
export async function openResult(readingSet, adapters?) {
  const app = await renderAppWithHistory([readingSet], adapters);
  await openResultFromHistory();
  return app;
}
