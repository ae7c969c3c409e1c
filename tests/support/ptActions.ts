import { renderApp } from './renderApp';
import { openTab, pressButton, selectOption, typeText } from './userActions';

/** Works on the PT tab and in Measure setup. */
export async function chooseRefrigerant(refrigerantId) {
  await pressButton(/^Refrigerant,/);
  await typeText('Search refrigerants', refrigerantId);
  await selectOption(refrigerantId);
}

export async function renderPtTab(refrigerantId, adapters) {
  await renderApp(adapters);
  await openTab('PT');
  await chooseRefrigerant(refrigerantId);
}
