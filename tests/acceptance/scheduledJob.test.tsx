import { screen, waitFor } from '@testing-library/react-native';
import { saveJob, saveEquipment } from '../support/phoneActions';
import { renderPhone, renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { startSignedInPhone } from '../support/startPhone';
import { takePhoto } from '../support/takePhoto';
import { gradeReadings, openTab, pressButton, selectOption } from '../support/userActions';

const JOB_CARD = 'No cooling in the front office';
const READING_SET_CARD = 'Charge low';

const api = setUpApi();
let app;

/** The unit's refrigerant and target differ from the app's defaults. */
async function scheduleJob(phone) {
  const unit = await saveEquipment(phone, { refrigerantId: 'R-32', coolingTargetSubcoolingK: 5 });
  await saveJob(phone, { siteId: unit.siteId, equipmentId: unit.id });
  await phone.syncNow();
}

function expectButtonText(name, expectedText) {
  return waitFor(() => expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText));
}

beforeEach(async () => {
  const phone = await startSignedInPhone(api, { member: { name: 'Sam Rivera' } });
  await scheduleJob(phone);
  phone.setConnected(false);
  app = await renderPhone(phone);

  await openTab('Work');
  await screen.findByRole('button', { name: 'Start readings', disabled: false });
  await gradeReadings({ 'Liquid pressure': 300, 'Liquid line': 93 });
  await takePhoto();
});

it("grades offline against the unit's details", () => {
  expect(screen.getByRole('heading', { name: 'Charge reads low' })).toBeOnTheScreen();
  expect(screen.getByText(/^R-32 · /)).toBeOnTheScreen();
  expect(screen.getByText(/^target 9(\.0)? °F/)).toBeOnTheScreen();
});

it('queues a photo that is taken offline', async () => {
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1, Waiting to upload' })).toBeOnTheScreen();
});

it('shows the finished job, its graded set and its photo to a second technician after reconnecting', async () => {
  await openTab('Work');
  await pressButton('Harbor Dental');
  await pressButton('Mark as done');
  await pressButton('Back');
  await screen.findByRole('button', { name: '3 waiting to sync' });

  app.setConnected(true);
  await screen.findByRole('button', { name: 'Synced' });
  await app.closeApp();
  await renderSignedInApp(api, { colleagueOf: app, member: { name: 'Dana Okafor' } });

  await openTab('Work');
  await pressButton('My jobs');
  await selectOption('Crew');
  await expectButtonText(JOB_CARD, /Sam Rivera.*Done.*Harbor Dental/);

  await pressButton(JOB_CARD);
  await expectButtonText(READING_SET_CARD, /R-32.*Sam Rivera/);

  await pressButton(READING_SET_CARD);
  await pressButton('Photo 1 of 1, Shared with the crew');
  expect(await screen.findByTestId('full-photo')).toBeOnTheScreen();
});
