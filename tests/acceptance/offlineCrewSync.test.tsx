import { screen } from '@testing-library/react-native';
import { FakeSyncServer } from '../../dev/server/FakeSyncServer';
import { formatDateTime } from '../../src/services/i18n/formatDates';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { startSignedInPhone } from '../support/startPhone';
import { gradeReadings, openTab, pressButton, typeText } from '../support/userActions';
import { openWorkView } from '../support/workActions';

const realApi = setUpApi();

function createFakeApi() {
  const server = new FakeSyncServer();
  return { url: 'http://api.invalid', fetch: server.fetch, addMember: (fields) => server.addMember(fields) };
}

async function addSiteAndReadingSetOffline(api) {
  const app = await renderSignedInApp(api, { member: { name: 'Sam Rivera' } });
  app.setConnected(false);
  await gradeReadings({ 'Liquid pressure': 390, 'Liquid line': 100 });
  await openWorkView('Sites');
  await pressButton('Add site');
  await typeText('Site name', 'Harbor Dental');
  await pressButton('Save site');
  await screen.findByRole('button', { name: /^Harbor Dental/ });
  await openTab('Settings');
  return app;
}

describe.each([
  { name: 'the stand-in', getApi: createFakeApi },
  { name: 'the API', getApi: () => realApi },
])('a site and a reading set that are added offline, with $name', ({ getApi }) => {
  it('make the pending count 2, which drops to 0 after reconnecting', async () => {
    const app = await addSiteAndReadingSetOffline(getApi());
    expect(await screen.findByLabelText('Waiting to sync, 2')).toBeOnTheScreen();

    app.setConnected(true);

    expect(await screen.findByLabelText('Waiting to sync, 0')).toBeOnTheScreen();
  });

  it("reach a colleague's phone with their author and time", async () => {
    const api = getApi();
    const app = await addSiteAndReadingSetOffline(api);
    const colleague = await startSignedInPhone(api, { colleagueOf: app });
    const [[site], [readingSet]] = await Promise.all([
      app.listRecords('site'),
      app.listRecords('reading_set'),
    ]);

    app.setConnected(true);
    await screen.findByLabelText('Waiting to sync, 0');
    await colleague.syncNow();

    const createdBy = app.member.userId;
    expect(await colleague.listRecords('site')).toMatchObject([{ createdBy, createdAt: site.createdAt }]);
    expect(await colleague.listRecords('reading_set')).toMatchObject([
      { createdBy, createdAt: readingSet.createdAt },
    ]);
  });

  it('show the author and time in History after reconnecting', async () => {
    const app = await addSiteAndReadingSetOffline(getApi());
    const [{ createdAt }] = await app.listRecords('reading_set');

    app.setConnected(true);
    await openTab('History');
    await pressButton(/Comfort cooling/);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
    expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
    expect(screen.getByText(formatDateTime(createdAt))).toBeOnTheScreen();
  });
});
