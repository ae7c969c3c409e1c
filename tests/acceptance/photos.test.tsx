import { screen, waitFor } from '@testing-library/react-native';
import { NAMEPLATE_IMAGE } from '../../dev/device/sampleImages';
import { buildReadingSet } from '../support/buildReadingSet';
import { renderAppWithHistory } from '../support/renderApp';
import { renderPhone } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { startSignedInPhone } from '../support/startPhone';
import { takePhoto } from '../support/takePhoto';
import { addTestPhoto, buildSourceImage } from '../support/testPhotos';
import { openTab, pressButton } from '../support/userActions';

const readingSet = buildReadingSet({ label: 'Roof unit' });

async function openReadingSet() {
  await openTab('History');
  await pressButton(/Roof unit/);
}

describe('signed out', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppWithHistory([readingSet]);
    await openReadingSet();
  });

  async function pickFromLibrary(image) {
    jest.spyOn(app.adapters.photoLibrary, 'pickImages').mockResolvedValue([image]);
    await pressButton(/^Add photos/);
    await pressButton('Choose from library');
  }

  it('keeps a photo with its reading set across a restart', async () => {
    await takePhoto();

    await app.restartApp();
    await openReadingSet();

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1, On this phone only' })).toBeOnTheScreen();
  });

  it('adds from the library when the camera is denied', async () => {
    app.adapters.camera.permission.setState({ isGranted: false });

    await pickFromLibrary(NAMEPLATE_IMAGE);

    expect(await screen.findByRole('button', { name: /^Photo 1 of 1/ })).toBeOnTheScreen();
  });

  it('starts the camera after it is allowed in Settings', async () => {
    app.adapters.camera.permission.setState({ isGranted: false });
    await pressButton(/^Add photos/);
    await pressButton('Open Settings');

    app.adapters.camera.permission.setState({ isGranted: true });
    app.adapters.appLifecycle.emit(true);

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('refuses a file that is not an image', async () => {
    await pickFromLibrary(buildSourceImage('%PDF-1.7'));

    expect(await screen.findByText('1 file is not a photo')).toBeOnTheScreen();
  });

  it('states the limit for a file that is too large', async () => {
    await pickFromLibrary({ ...NAMEPLATE_IMAGE, fileSize: 500e6 });

    expect(await screen.findByText(/The limit is 100 MB/)).toBeOnTheScreen();
  });

  it('says so when the photo cannot be saved', async () => {
    const { files } = app.services.sessionStore.state.getState().session.account.photos;
    jest.spyOn(files, 'write').mockRejectedValue(new Error('ENOSPC'));

    await pickFromLibrary(NAMEPLATE_IMAGE);

    expect(await screen.findByText('Could not add the photo')).toBeOnTheScreen();
  });

  it('moves to the next photo in the viewer without a swipe', async () => {
    await takePhoto();
    await takePhoto();
    await pressButton(/^Photo 1 of 2/);

    await pressButton('Next photo');

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('deletes a photo after confirmation', async () => {
    await takePhoto();
    await pressButton(/^Photo 1 of 1/);

    await pressButton('Delete photo');

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Photo 1 of 1/ })).toBeNull());
    expect(app.adapters.dialogs.confirm).toHaveBeenCalledTimes(1);
  });
});

describe('signed in', () => {
  const api = setUpApi();

  async function startPhoneWithPhoto(options?) {
    const phone = await startSignedInPhone(api, options);
    const { id: setId } = await phone.account.records.create('reading_set', readingSet);
    await addTestPhoto(phone.account, { setId });
    await phone.syncNow();
    return phone;
  }

  async function startTeammatePhone() {
    const teammate = await startSignedInPhone(api, { colleagueOf: await startPhoneWithPhoto() });
    await teammate.syncNow();
    return teammate;
  }

  it('retries a failed upload from Settings', async () => {
    const fetchUpload = jest.fn(fetch).mockResolvedValueOnce(new Response('', { status: 413 }));
    const routeRequest = (url, init) => (url.includes('/photos?') ? fetchUpload : fetch)(url, init);
    const app = await renderPhone(await startPhoneWithPhoto({ adapters: { fetch: routeRequest } }));
    await openTab('Settings');
    await screen.findByText('1 photo did not upload');

    await pressButton('Try again');

    await waitFor(() => expect(app.syncState.pendingCount).toBe(0));
  });

  it("downloads a teammate's photo once there is coverage", async () => {
    const teammate = await startTeammatePhone();
    teammate.setConnected(false);
    await renderPhone(teammate);
    await openReadingSet();
    await pressButton(/^Photo 1 of 1/);
    await screen.findByText('This photo needs coverage to download.');

    teammate.setConnected(true);
    await pressButton('Try again');

    expect(await screen.findByTestId('full-photo')).toBeOnTheScreen();
  });

  it("does not offer a technician to delete a teammate's photo", async () => {
    await renderPhone(await startTeammatePhone());
    await openReadingSet();

    await pressButton(/^Photo 1 of 1/);

    await screen.findByRole('heading', { name: 'Photo 1 of 1' });
    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  it('is read-only without an active seat', async () => {
    const phone = await startPhoneWithPhoto();
    await api.updateMember(phone.member, { seatActive: false });
    await phone.crew.sync.trySync();
    await renderPhone(phone);

    await openReadingSet();

    await screen.findByRole('button', { name: /^Photo 1 of 1/ });
    expect(screen.queryByRole('button', { name: /^Add photos/ })).toBeNull();
  });
});
