import { openTab, pressButton, selectOption } from './userActions';

/** `view` is 'Schedule', 'Sites' or 'Map'. */
export async function openWorkView(view) {
  await openTab('Work');
  await selectOption(view);
}

export async function openSite(name = 'Harbor Dental') {
  await openWorkView('Sites');
  await pressButton(new RegExp(`^${name},`));
}

export function getDraftSetup({ services }) {
  return services.measurementStore.state.getState().draft?.setup;
}
