import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getShareAppLink } from '../../common/sharing/links';
import { formatShareCode } from '../../src/services/i18n/formatSharing';
import { METRIC_REGION } from '../support/createTestAdapters';
import { renderApp } from '../support/renderApp';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import {
  fetchSharedPressure,
  getSharingState,
  setSuctionPressure,
  startSharingPhone,
} from '../support/shareActions';
import { createConnectedAdapters } from '../support/startPhone';
import { enterNumber, pressButton, typeText } from '../support/userActions';

const api = setUpApi();

describe('the technician', () => {
  async function openShareSheet(draftButtonName = 'Start readings') {
    await pressButton(draftButtonName);
    await pressButton('Share live readings');
  }

  async function startSharing(draftButtonName?) {
    const app = await renderSignedInApp(api, { adapters: { region: METRIC_REGION } });
    await openShareSheet(draftButtonName);
    await pressButton('Start sharing');
    await screen.findByLabelText('QR code of the link');
    return { app, share: getSharingState(app).activeShare };
  }

  function waitForSharedPressure(share, expectedPressure) {
    return waitFor(async () => expect(await fetchSharedPressure(share)).toBe(expectedPressure));
  }

  it('gets a code to read out', async () => {
    const { share } = await startSharing();

    expect(screen.getByText(formatShareCode(share.code))).toBeVisible();
  });

  it('sends the link through the share sheet', async () => {
    const { app, share } = await startSharing();

    await pressButton('Send link');

    expect(app.adapters.shareSheet.shareLink).toHaveBeenCalledWith(share.link);
  });

  it('shares a typed value before any set is saved', async () => {
    const { app, share } = await startSharing();
    await pressButton('Close');

    await enterNumber('Suction pressure', 850);

    await waitForSharedPressure(share, 850);
    expect(await app.listRecords('reading_set')).toEqual([]);
  });

  it('keeps sharing after the app restarts', async () => {
    const { app, share } = await startSharing();

    setSuctionPressure(await app.restartApp(), 850);

    await waitForSharedPressure(share, 850);
  });

  it('stops a share from the coil grid', async () => {
    const { share } = await startSharing('Multi-coil');
    await pressButton('Close');
    await screen.findByText('Sharing');

    await pressButton('Stop sharing');

    await waitForSharedPressure(share, 'ended');
    expect(screen.queryByText('Sharing')).toBeNull();
  });

  it('is told that a stop without coverage has not reached the viewer', async () => {
    const { app } = await startSharing();
    app.setConnected(false);

    await pressButton('Stop');

    expect(await screen.findByText(/^Sharing stopped. The link shows the last values/)).toBeVisible();
  });

  it('is told that starting needs coverage', async () => {
    (await renderSignedInApp(api)).setConnected(false);
    await openShareSheet();

    await pressButton('Start sharing');

    expect(await screen.findByText(/^Live sharing needs coverage/)).toBeVisible();
  });

  it('is offered a sign-in while signed out', async () => {
    await renderApp();
    await openShareSheet();

    await pressButton('Sign in');

    expect(await screen.findByLabelText('Work email')).toBeVisible();
  });

  it('keeps the readings through the sign-in that sharing asks for', async () => {
    const { services } = await renderApp(createConnectedAdapters(api));
    await pressButton('Start readings');
    await enterNumber('Suction pressure', 118);
    await pressButton('Share live readings');
    await pressButton('Sign in');

    await act(async () => services.sessionStore.startSession(await api.addMember()));
    await pressButton('Resume');

    expect(await screen.findByText('118')).toBeVisible();
  });

  it('is told that sharing needs an active seat', async () => {
    await renderSignedInApp(api, { member: { seatActive: false } });

    await openShareSheet();

    expect(await screen.findByText(/^Live sharing needs an active seat/)).toBeVisible();
  });
});

describe('a signed-out viewer', () => {
  let publisher;
  let viewer;

  beforeEach(async () => {
    publisher = await startSharingPhone(api);
    viewer = await renderApp(createConnectedAdapters(api, { region: METRIC_REGION }));
  });

  async function submitCode(code = publisher.share.code) {
    await pressButton('Watch a live share');
    await typeText('Share code', code);
    await pressButton('Watch');
  }

  async function watchShare() {
    await submitCode();
    await screen.findByText('Live');
  }

  async function scanQrCode(text) {
    await pressButton('Watch a live share');
    await pressButton('Scan QR code');
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    await act(async () => viewer.adapters.camera.showQrCode(text));
  }

  it('opens a share by a code in lower case with a space, in their own units', async () => {
    await submitCode(formatShareCode(publisher.share.code).toLowerCase());

    expect(await screen.findByRole('group', { name: /^Suction pressure/ })).toHaveTextContent(/800kPaManual/);
  });

  it('is told when no share has the code', async () => {
    await submitCode('XXXXXX');

    expect(await screen.findByText(/^No live share has that code/)).toBeVisible();
  });

  it('opens a share by its QR code', async () => {
    await scanQrCode(publisher.share.qrPayload);

    expect(await screen.findByText('800')).toBeVisible();
  });

  it('is told when a QR code is not a share', async () => {
    await scanQrCode('https://manufacturer.example/manual');

    expect(await screen.findByText('That QR code is not a Sightglass share.')).toBeVisible();
  });

  it('opens a share by deep link while the app runs', async () => {
    const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

    await act(async () => handleUrlEvent({ url: getShareAppLink(publisher.share.token) }));

    expect(await screen.findByText('800')).toBeVisible();
  });

  it('opens a share by deep link at launch, ahead of an interrupted draft', async () => {
    await pressButton('Start readings');
    await enterNumber('Liquid line', 30);
    Linking.getInitialURL.mockResolvedValueOnce(getShareAppLink(publisher.share.token));

    await viewer.restartApp();

    expect(await screen.findByText('800')).toBeVisible();
  });

  it('sees a value change', async () => {
    await watchShare();

    setSuctionPressure(publisher, 900);

    expect(await screen.findByText('900')).toBeVisible();
  });

  it('sees the superheat', async () => {
    publisher.services.measurementStore.setManualValue({ coilIndex: 1, slot: 'suction_line' }, 14);

    await watchShare();

    expect(await screen.findByText('10.1')).toBeVisible();
    expect(screen.getByText('Evaporating 3.9 °C')).toBeVisible();
  });

  it('has no control that edits a value', async () => {
    await watchShare();

    expect(screen.queryByRole('button', { name: /^Suction pressure/ })).toBeNull();
  });

  it("sees the values turn stale when the technician's coverage fails", async () => {
    await watchShare();

    publisher.setConnected(false);

    expect(await screen.findByText('Not live')).toBeVisible();
    expect(screen.getByText(/Updated \d+ s ago/)).toBeVisible();
  });

  it('sees the values turn stale when their own coverage fails', async () => {
    await watchShare();

    viewer.adapters.network.setConnected(false);

    expect(await screen.findByText('This device cannot reach the server.')).toBeVisible();
    expect(screen.getByText('Not live')).toBeVisible();
  });

  it('sees no values after the share ends', async () => {
    await watchShare();

    publisher.services.sharePublisher.stopSharing();

    expect(await screen.findByText('This share has ended')).toBeVisible();
    expect(screen.queryByText('800')).toBeNull();
  });
});
