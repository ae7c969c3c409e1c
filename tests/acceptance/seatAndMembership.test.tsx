import { screen, waitFor } from '@testing-library/react-native';
import { saveReadingSet, saveSite } from '../support/phoneActions';
import { renderPhone, renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { startSignedInPhone } from '../support/startPhone';
import { gradeReadings, openTab, pressButton } from '../support/userActions';

const INACTIVE_SEAT = { member: { seatActive: false } };

const api = setUpApi();

function expectConfirmation({ adapters }, fields) {
  return waitFor(() =>
    expect(adapters.dialogs.confirm).toHaveBeenCalledWith(expect.objectContaining(fields)),
  );
}

describe('an inactive seat', () => {
  it('shows the message to manage the plan in the web app', async () => {
    await renderSignedInApp(api, INACTIVE_SEAT);

    await openTab('Settings');

    expect(await screen.findByText(/Manage the plan in the web app/)).toBeOnTheScreen();
  });

  it('syncs what was measured meanwhile when the app returns after the renewal', async () => {
    const app = await renderSignedInApp(api, INACTIVE_SEAT);
    await gradeReadings({ 'Liquid line': 100 });
    await openTab('Settings');
    await screen.findByLabelText('Waiting to sync, 1');

    await api.updateMember(app.member, { seatActive: true });
    app.adapters.appLifecycle.emit(true);

    expect(await screen.findByLabelText('Waiting to sync, 0')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('warns of pending work', async () => {
    const phone = await startSignedInPhone(api);
    phone.setConnected(false);
    await saveSite(phone);
    const app = await renderPhone(phone);

    await openTab('Settings');
    await pressButton('Sign out');

    await expectConfirmation(app, { title: '1 change has not synced' });
  });

  it('hides the Work tab', async () => {
    await renderSignedInApp(api);

    await openTab('Settings');
    await pressButton('Sign out');

    await screen.findByRole('button', { name: /^Sign in/ });
    expect(screen.queryByLabelText('Work')).not.toBeOnTheScreen();
  });
});

describe('leaving the company', () => {
  it('asks to discard the work that cannot sync', async () => {
    const app = await renderSignedInApp(api, INACTIVE_SEAT);
    await saveSite(app);
    app.adapters.dialogs.confirm.mockResolvedValue(false);

    await openTab('Settings');
    await pressButton('Leave company');

    await expectConfirmation(app, { confirmLabel: 'Discard and leave' });
  });

  it("erases the company's records", async () => {
    await renderSignedInApp(api);

    await openTab('Settings');
    await pressButton('Leave company');

    expect(await screen.findByText('Company records erased')).toBeOnTheScreen();
  });

  it('needs coverage', async () => {
    const app = await renderSignedInApp(api);
    app.setConnected(false);

    await openTab('Settings');
    await pressButton('Leave company');

    expect(await screen.findByText(/Move to where you have coverage/)).toBeOnTheScreen();
    expect(app.crew).not.toBeNull();
  });
});

describe('a removed member', () => {
  async function launchAfterRemoval() {
    const phone = await startSignedInPhone(api);
    await saveReadingSet(phone, { label: 'Attic unit', siteId: (await saveSite(phone)).id });
    await api.removeMember(phone.member);
    await renderPhone(phone);
    await screen.findByText('Company records erased');
  }

  it('is told what was kept and what was erased', async () => {
    await launchAfterRemoval();

    expect(screen.getByText(/^1 reading set of yours had not synced/)).toBeOnTheScreen();
    expect(screen.getByText('1 change that had not synced was erased.')).toBeOnTheScreen();
  });

  it('finds the never-synced set in History', async () => {
    await launchAfterRemoval();

    await pressButton('Close');
    await openTab('History');

    expect(await screen.findByText('Attic unit')).toBeOnTheScreen();
  });
});
