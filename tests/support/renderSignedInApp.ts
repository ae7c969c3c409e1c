import { renderApp } from './renderApp';
import { createPhoneControls, startSignedInPhone } from './startPhone';

/** Launches the whole app on `phone`, which is from startPhone or startSignedInPhone and is closed first. */
export async function renderPhone(phone) {
  await phone.close();
  const app = await renderApp(phone.adapters);
  return Object.assign(createPhoneControls(app.services, app.adapters), app);
}

/** Launches the whole app, signed in. The parameters are those of startSignedInPhone. */
export async function renderSignedInApp(api, options) {
  return renderPhone(await startSignedInPhone(api, options));
}
