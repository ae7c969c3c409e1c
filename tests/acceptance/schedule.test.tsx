import { screen, waitFor } from '@testing-library/react-native';
import { getLocalDay } from '../../src/services/history/dateRange';
import { addWeeks, getDefaultStartTime } from '../../src/services/schedule/scheduleDates';
import { saveJob, saveSite } from '../support/phoneActions';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { openTab, pressButton, selectOption, typeText } from '../support/userActions';
import { openSite } from '../support/workActions';

const api = setUpApi();
let app;
let site;

beforeEach(async () => {
  app = await renderSignedInApp(api);
  site = await saveSite(app);
});

async function openJob() {
  await saveJob(app, { siteId: site.id });
  await openTab('Work');
  await pressButton(/Harbor Dental/);
}

it('adds a job at the chosen site and time', async () => {
  await openTab('Work');
  await pressButton('Add job');
  await pressButton('Site, Choose');
  await pressButton(/^Harbor Dental/);
  await pressButton(/^Time/);
  await typeText('24-hour time', '10:45');

  await pressButton('Save job');

  expect(await screen.findByRole('button', { name: /Planned/ })).toHaveTextContent(/10:45.*Harbor Dental/);
});

it('asks for the site of a new job', async () => {
  await openTab('Work');
  await pressButton('Add job');

  await pressButton('Save job');

  expect(await screen.findByText('Choose the site of this job.')).toBeOnTheScreen();
});

it("moves a job that is assigned to a colleague to the crew's schedule", async () => {
  await api.addMember({ companyId: app.member.companyId, name: 'Dana Okafor' });
  await app.syncNow();
  await openJob();
  await pressButton('Edit job');
  await pressButton(/^Assigned to/);
  await selectOption('Dana Okafor');
  await pressButton('Save job');
  await screen.findByRole('button', { name: 'Mark as done' });
  await pressButton('Back');

  await pressButton('Show 1 crew job');

  expect(await screen.findByRole('button', { name: /Dana Okafor/ })).toHaveTextContent(/Harbor Dental/);
});

it('points to an unassigned job below my own', async () => {
  await saveJob(app, { siteId: site.id });
  await saveJob(app, { siteId: site.id, assignee: null });

  await openTab('Work');

  expect(await screen.findByRole('button', { name: 'Show 1 crew job' })).toBeOnTheScreen();
});

it('does not call a job unassigned while its assignee is not on the phone', async () => {
  app.setConnected(false);
  await saveJob(app, { siteId: site.id, assignee: app.adapters.createId() });
  await openTab('Work');

  await pressButton('Show 1 crew job');

  expect(await screen.findByRole('button', { name: /Harbor Dental/ })).not.toHaveTextContent(/Unassigned/);
});

it('lists a job on the site where it was scheduled', async () => {
  await openSite();
  await pressButton('Schedule a job here');
  await typeText('Description', 'Replace the belt');

  await pressButton('Save job');

  expect(await screen.findByRole('button', { name: /Replace the belt/ })).toBeOnTheScreen();
});

it('completes a job', async () => {
  await openJob();

  await pressButton('Mark as done');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('deletes a job', async () => {
  await openJob();

  await pressButton('Delete job');

  expect(await screen.findByText('No jobs for you this day')).toBeOnTheScreen();
});

it("shows next week's job after Next week", async () => {
  await saveJob(app, {
    siteId: site.id,
    scheduledFor: getDefaultStartTime(addWeeks(getLocalDay(new Date()), 1)),
  });
  await openTab('Work');
  await screen.findByText('No jobs for you this day');

  await pressButton('Next week');

  expect(await screen.findByText('Harbor Dental')).toBeOnTheScreen();
});

it("opens directions to the site's address", async () => {
  await openJob();

  await pressButton('Directions');

  await waitFor(() =>
    expect(app.adapters.systemLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('=41%20Dock%20Road'),
    ),
  );
});

describe('without an active seat', () => {
  beforeEach(async () => {
    await app.syncNow();
    await api.updateMember(app.member, { seatActive: false });
    await app.crew.sync.trySync();
  });

  it('shows the plan message in place of Add job', async () => {
    await openTab('Work');

    expect(await screen.findByText(/Manage the plan in the web app/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add job' })).toBeNull();
  });

  it.each([
    ['job', openJob],
    ['site', () => openSite()],
  ])('offers no change to a %s', async (_entity, openRecord) => {
    await openRecord();
    await screen.findByText('No readings yet');

    expect(screen.queryAllByRole('button', { name: /^(Add|Edit|Delete|Mark|Schedule) / })).toEqual([]);
  });
});
