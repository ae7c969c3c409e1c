import { screen, waitFor } from '@testing-library/react-native';
import { saveSite } from '../support/phoneActions';
import { renderApp } from '../support/renderApp';
import { renderPhone, renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { createConnectedAdapters, startSignedInPhone } from '../support/startPhone';
import { openTab, pressButton, typeText } from '../support/userActions';

const api = setUpApi();

/** Returns the address of a new member. */
async function openSignIn() {
  const { member } = await api.addMember();
  const app = await renderApp(createConnectedAdapters(api));
  await openTab('Settings');
  await pressButton(/^Sign in/);
  return { ...app, email: member.email };
}

async function requestCode(email) {
  await typeText('Work email', email);
  await pressButton('Email me a code');
}

async function submitCode(code) {
  await typeText('Sign-in code', code);
  await pressButton('Sign in');
}

it('signs in with an address and a code as people type them', async () => {
  const { email } = await openSignIn();

  await requestCode(` ${email.toUpperCase()} `);
  const { signInCode } = await api.takeEmail(email);
  await submitCode(`${signInCode.slice(0, 3)} ${signInCode.slice(3)}`);

  expect(await screen.findByText('Test Heating & Air')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work')).toBeOnTheScreen();
});

it('asks for a complete address', async () => {
  await openSignIn();

  await requestCode('sam@');

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
});

it('keeps the address when there is no coverage', async () => {
  const { email, adapters } = await openSignIn();
  adapters.network.setConnected(false);

  await requestCode(email);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(email);
});

it('explains a wrong code', async () => {
  const { email } = await openSignIn();
  await requestCode(email);
  const { signInCode } = await api.takeEmail(email);

  await submitCode(signInCode === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
});

it('signs in with a code that was sent again', async () => {
  const { email } = await openSignIn();
  await requestCode(email);
  await api.takeEmail(email);

  await pressButton('Send a new code');
  await screen.findByText(/^A new code is on its way/);
  await submitCode((await api.takeEmail(email)).signInCode);

  expect(await screen.findByText('Test Heating & Air')).toBeOnTheScreen();
});

it('sends the kept work after a sign-in that follows a 401', async () => {
  const phone = await startSignedInPhone(api);
  await saveSite(phone);
  await api.revokeTokens(phone.member);
  const app = await renderPhone(phone);
  await openTab('Settings');
  await screen.findByLabelText('Waiting to sync, 1');

  await pressButton('Sign in again');
  await pressButton('Email me a code');
  await submitCode((await api.takeEmail(app.member.email)).signInCode);

  expect(await screen.findByLabelText('Waiting to sync, 0')).toBeOnTheScreen();
});

it('stays signed in when it launches without coverage', async () => {
  const phone = await startSignedInPhone(api);
  phone.setConnected(false);

  await renderPhone(phone);
  await openTab('Settings');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Test Heating & Air')).toBeOnTheScreen();
});

it('shows the Measure screen before its first network call', async () => {
  const wasMeasureShown = jest.fn(() => screen.queryByRole('button', { name: 'Start readings' }) !== null);
  function observeFetch(url, init) {
    wasMeasureShown();
    return fetch(url, init);
  }

  await renderSignedInApp(api, { adapters: { fetch: observeFetch } });

  await waitFor(() => expect(wasMeasureShown).toHaveNthReturnedWith(1, true));
});
