import { screen, waitFor } from '@testing-library/react-native';
import { startFakePhotonServer } from '../../dev/server/fakePhotonServer';
import { saveSite } from '../support/phoneActions';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { pressButton, typeText } from '../support/userActions';
import { openSite, openWorkView } from '../support/workActions';

const environment = {};
let photon;

beforeAll(async () => {
  photon = await startFakePhotonServer();
  environment.PHOTON_URL = photon.url;
});
afterAll(() => photon.close());

const api = setUpApi(environment);
const deniedGeolocation = { getCurrentPosition: async () => ({ status: 'denied' }) };

async function fillSiteForm({ name = 'Harbor Dental', address }) {
  await openWorkView('Sites');
  await pressButton('Add site');
  await typeText('Site name', name);
  await typeText('Address', address);
}

async function submitSiteForm(app) {
  await pressButton('Save site');
  await waitFor(() => expect(screen.queryByLabelText('Site name')).not.toBeOnTheScreen());
  const [site] = await app.listRecords('site');
  return site;
}

describe('the site form', () => {
  let app;

  beforeEach(async () => {
    app = await renderSignedInApp(api);
  });

  it('lists a name with accents, emoji, quotes and % as typed', async () => {
    await fillSiteForm({ name: 'Café "100%" 🥐', address: '' });

    await submitSiteForm(app);

    expect(await screen.findByText('Café "100%" 🥐')).toBeOnTheScreen();
  });

  it('asks for a name', async () => {
    await fillSiteForm({ name: '  ', address: '' });

    await pressButton('Save site');

    expect(await screen.findByText('Enter a name for this site.')).toBeOnTheScreen();
  });

  it('saves a suggested street with the typed house number', async () => {
    await fillSiteForm({ address: '12 forest' });

    await pressButton(/^Forest Avenue/);

    expect(await submitSiteForm(app)).toMatchObject({
      address: expect.stringMatching(/^12 Forest Avenue, Portland/),
      lat: 43.6701,
      lng: -70.2819,
    });
  });

  it('saves the typed address without coverage', async () => {
    app.setConnected(false);
    await fillSiteForm({ address: '9 New Lane' });
    await screen.findByText('Address search needs coverage.');

    expect(await submitSiteForm(app)).toMatchObject({ address: '9 New Lane', lat: null, lng: null });
  });

  it("pins an address without a match at the phone's position", async () => {
    await fillSiteForm({ address: '9 New Lane' });
    await screen.findByText(/^No address found/);

    await pressButton('Use my location');

    await screen.findByText('On the map');
    expect(await submitSiteForm(app)).toMatchObject({ address: '9 New Lane', lat: 39.7392, lng: -104.9903 });
  });

  it('locates a saved site later', async () => {
    await saveSite(app, { address: '41 Dock Road' });
    await openSite();
    await pressButton(/^Not on the map yet/);

    await pressButton(/^41 Dock Road, Portland/);

    expect(await submitSiteForm(app)).toMatchObject({ lat: 43.6571, lng: -70.2497 });
  });

  it("does not read the geocoder's 401 as a sign-in failure", async () => {
    photon.setNextResponse({ statusCode: 401, body: { code: 'unauthorized', message: 'No API key' } });

    await fillSiteForm({ address: '41 Dock Road' });

    await screen.findByText('Address search is not available right now.');
    expect(app.crew.membership.getState().isSignInRequired).toBe(false);
  });
});

describe('the map', () => {
  it('opens the site of a pin', async () => {
    const app = await renderSignedInApp(api);
    await saveSite(app, { lat: 43.6, lng: -70.2 });
    await openWorkView('Map');

    await pressButton('Harbor Dental');

    expect(await screen.findByRole('heading', { name: 'Harbor Dental' })).toBeOnTheScreen();
  });

  it('lists the sites that share a pin', async () => {
    const app = await renderSignedInApp(api);
    await saveSite(app, { name: 'Suite 1', lat: 43.6, lng: -70.2 });
    await saveSite(app, { name: 'Suite 2', lat: 43.6, lng: -70.2 });
    await openWorkView('Map');

    await pressButton('Suite 1');

    expect(await screen.findByRole('heading', { name: 'Sites here' })).toBeOnTheScreen();
  });

  it('centres on the searched address when location is denied', async () => {
    await renderSignedInApp(api, { adapters: { geolocation: deniedGeolocation } });
    await openWorkView('Map');
    await pressButton('Use my location');
    await screen.findByText(/^Location is off/);

    await typeText('Search an address', 'gambetta');
    await pressButton(/^10 Avenue Gambetta/);

    expect(await screen.findByText('Stand-in map at 48.86, 2.39')).toBeOnTheScreen();
  });

  it('says that it needs coverage', async () => {
    const app = await renderSignedInApp(api);
    app.setConnected(false);

    await openWorkView('Map');

    expect(await screen.findByText('The map needs coverage')).toBeOnTheScreen();
  });

  it('leads to the site list in a build without a token', async () => {
    await renderSignedInApp(api, { adapters: { MapView: null } });
    await openWorkView('Map');
    await screen.findByText('The map is not set up');

    await pressButton('Show the site list');

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  });
});
