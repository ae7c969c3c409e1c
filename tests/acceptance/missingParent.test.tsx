import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { putRecords } from '../../src/services/storage/recordTables';
import { buildReadingSet } from '../support/buildReadingSet';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { setUpApi } from '../support/setUpApi';
import { openTab, pressButton } from '../support/userActions';

const api = setUpApi();

it('opens a reading set that was pulled before its site and equipment', async () => {
  const { account } = await renderSignedInApp(api);
  const parentIds = { siteId: randomUUID(), equipmentId: randomUUID() };
  await putRecords(account.database, 'reading_set', [
    buildReadingSet({ ...parentIds, createdBy: account.userId, label: 'Rooftop', notes: 'Belt is worn' }),
  ]);

  await openTab('History');
  await pressButton(/Rooftop/);

  expect(await screen.findByText('Belt is worn')).toBeOnTheScreen();
});
