import { screen, waitFor } from '@testing-library/react-native';
import { buildReadingSet } from '../support/buildReadingSet';
import { saveEquipment, saveEquipmentReadingSet } from '../support/phoneActions';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import {
  enterNumber,
  gradeReadings,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/userActions';
import { openSite } from '../support/workActions';

const api = setUpApi();
const READINGS = { 'Liquid pressure': 390, 'Liquid line': 104, 'Outdoor air': 95 };
let app;
let unit;

beforeEach(async () => {
  app = await renderSignedInApp(api);
  unit = await saveEquipment(app);
});

async function saveHealthySets(setCount, overrides = {}) {
  for (let index = 0; index < setCount; index += 1) {
    await saveEquipmentReadingSet(app, unit, { isHealthy: true, ...overrides });
  }
}

async function openEquipment() {
  await openSite();
  await pressButton(/^Front office condenser,/);
  await screen.findByRole('heading', { name: 'Nameplate' });
}

it('adds a heat pump with a heating target', async () => {
  await openSite();
  await pressButton('Add equipment');
  await typeText('Unit name', 'Attic unit');
  await pressButton(/^Type/);
  await selectOption('Heat pump');
  await enterNumber('Target subcooling in heating', 18);

  await pressButton('Save equipment');

  await screen.findByRole('button', { name: /^Attic unit/ });
  expect(await app.listRecords('equipment')).toContainEqual(
    expect.objectContaining({ kind: 'heat_pump', heatingTargetSubcoolingK: 10 }),
  );
});

it('edits a unit', async () => {
  await openEquipment();
  await pressButton('Edit equipment');
  await typeText('Serial number', 'X-2027');

  await pressButton('Save equipment');

  expect(await screen.findByText('X-2027')).toBeOnTheScreen();
});

it('deletes a unit', async () => {
  await openEquipment();

  await pressButton('Delete equipment');

  expect(await screen.findByText('No equipment yet')).toBeOnTheScreen();
});

it('charts cooling and heating separately', async () => {
  await saveHealthySets(2);
  await saveHealthySets(1, { systemType: 'heat_pump_heating' });

  await openEquipment();

  expect(await screen.findAllByLabelText(/^Superheat and subcooling over/)).toHaveLength(2);
});

it("says that a new set is diagnosed with the unit's baseline", async () => {
  await saveHealthySets(3);
  await openEquipment();

  await gradeReadings(READINGS);

  expect(await screen.findByText(/own baseline of 3 healthy/)).toBeOnTheScreen();
});

it("shows the last healthy subcooling on a new set's Result", async () => {
  await saveHealthySets(1, { subcoolingK: 5 });
  await openEquipment();

  await gradeReadings(READINGS);

  await screen.findByText(/^Last healthy visit/);
  expect(screen.getByText('9.0')).toBeOnTheScreen();
});

it('attaches a graded set to a unit and marks it as healthy', async () => {
  await gradeReadings(READINGS);
  await pressButton('Site, None');
  await pressButton(/^Harbor Dental/);
  await pressButton('Equipment, None');
  await pressButton(/^Front office condenser,/);

  await toggleSwitch(/^Mark as healthy/);

  await waitFor(async () =>
    expect(await app.listRecords('reading_set')).toMatchObject([
      { siteId: unit.siteId, equipmentId: unit.id, isHealthy: true },
    ]),
  );
});

it('filters History by site', async () => {
  await saveEquipmentReadingSet(app, unit, { label: 'At the site' });
  await app.account.records.create('reading_set', buildReadingSet({ label: 'Elsewhere' }));
  await openTab('History');
  await screen.findByText('Elsewhere');

  await pressButton('Any site');
  await pressButton(/^Harbor Dental,/);

  await waitFor(() => expect(screen.queryByText('Elsewhere')).not.toBeOnTheScreen());
  expect(screen.getByText('At the site')).toBeOnTheScreen();
});

it("keeps a deleted site's readings in History under its name", async () => {
  await saveEquipmentReadingSet(app, unit);
  await openSite();
  await pressButton('Delete site');
  await screen.findByText('No sites yet');

  await openTab('History');

  expect(await screen.findByText('Harbor Dental')).toBeOnTheScreen();
});
