import { screen } from '@testing-library/react-native';
import {
  backdatePendingEdits,
  editRecord,
  invalidatePendingSite,
  readIssues,
  readRecord,
  saveSite,
  startCrew,
  syncInOrder,
} from '../support/phoneActions';
import { renderPhone } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { startSignedInPhone } from '../support/startPhone';
import { openTab, pressButton, typeText } from '../support/userActions';
import { openWorkView } from '../support/workActions';

const api = setUpApi();

async function openIssues(phone) {
  const app = await renderPhone(phone);
  await openTab('Settings');
  await pressButton('Changes to review, 1');
  return app;
}

async function openConflict() {
  const { phone, colleague, readingSet } = await startCrew(api);
  await editRecord(phone, 'reading_set', readingSet, { notes: 'Replaced the capacitor' });
  await backdatePendingEdits(phone);
  await editRecord(colleague, 'reading_set', readingSet, { notes: 'Invoice sent' });
  await colleague.syncNow();
  return { app: await openIssues(phone), colleague, readingSet };
}

it('shows both versions of conflicting notes', async () => {
  await openConflict();

  expect(await screen.findByText('Replaced the capacitor')).toBeOnTheScreen();
  expect(screen.getByText('Invoice sent')).toBeOnTheScreen();
});

it('gives the crew my notes after "Use mine"', async () => {
  const { app, colleague, readingSet } = await openConflict();

  await pressButton('Use mine');
  await screen.findByText('Nothing to review');
  await syncInOrder(app, colleague);

  expect(await readRecord(colleague, 'reading_set', readingSet)).toMatchObject({
    notes: 'Replaced the capacitor',
  });
});

it("keeps for review a colleague's edit that arrives while the form is open", async () => {
  const { phone, colleague, site } = await startCrew(api);
  const app = await renderPhone(phone);
  await openWorkView('Sites');
  await pressButton(/^Harbor Dental/);
  await pressButton('Edit site');
  await typeText('Site name', 'Harbor Dental Group');
  await editRecord(colleague, 'site', site, { address: '9 Pier Street' });
  await syncInOrder(colleague, app);

  await pressButton('Save site');
  await screen.findByRole('button', { name: 'Edit site' });
  await app.syncNow();

  expect(await readIssues(app)).toMatchObject([{ payload: { address: '9 Pier Street' } }]);
});

it('deletes a rejected site from the phone after "Discard"', async () => {
  const phone = await startSignedInPhone(api);
  await saveSite(phone);
  await invalidatePendingSite(phone);
  const app = await openIssues(phone);

  await pressButton('Discard');
  await screen.findByText('Nothing to review');

  expect(await app.listRecords('site')).toEqual([]);
});
