import { screen } from '@testing-library/react-native';
import { readRecord, saveReadingSet, syncInOrder } from '../support/phoneActions';
import { renderPhone } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { createConnectedAdapters, startPhone, startSignedInPhone } from '../support/startPhone';
import { openTab, pressButton, selectOption } from '../support/userActions';

const api = setUpApi();

/** One set is from before the sign-in, and one from after it. */
async function openHistory() {
  const phone = await startPhone(createConnectedAdapters(api));
  const personalSet = await saveReadingSet(phone, { label: 'Side job' });
  await phone.services.sessionStore.startSession(await api.addMember());
  await saveReadingSet(phone, { label: 'Crew job' });
  const app = await renderPhone(phone);
  await openTab('History');
  return { app, personalSet };
}

it("lists only the company's sets at first", async () => {
  await openHistory();

  expect(await screen.findByText('Crew job')).toBeOnTheScreen();
  expect(screen.queryByText('Side job')).not.toBeOnTheScreen();
});

it('lists only the signed-out sets under "On this phone"', async () => {
  await openHistory();

  await selectOption('On this phone');

  expect(await screen.findByText('Side job')).toBeOnTheScreen();
  expect(screen.queryByText('Crew job')).not.toBeOnTheScreen();
});

it('copies a set to the company with its original time and the member as author', async () => {
  const { app, personalSet } = await openHistory();
  const colleague = await startSignedInPhone(api, { colleagueOf: app });
  await selectOption('On this phone');
  await pressButton(/Side job/);

  await pressButton('Copy to company');
  await screen.findByText(/^The company has a copy/);
  await syncInOrder(app, colleague);

  expect(await readRecord(colleague, 'reading_set', personalSet)).toMatchObject({
    createdAt: personalSet.createdAt,
    createdBy: app.member.userId,
  });
});
