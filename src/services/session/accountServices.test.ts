import { setImmediate } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { registerCleanup } from '../../../tests/support/cleanup';
import { openTestAccount } from '../../../tests/support/openTestAccount';
import { saveSite } from '../../../tests/support/workRecords';
import { listSites } from '../sites/listSites';

it('refetches a query whose records change during its first fetch', async () => {
  const account = await openTestAccount();
  const queryFn = jest
    .fn(() => listSites(account.database, ''))
    .mockImplementationOnce(async () => {
      const sitesBeforeSave = await listSites(account.database, '');
      await saveSite(account);
      return sitesBeforeSave;
    });
  const observer = new QueryObserver(account.queryClient, { queryKey: ['site'], queryFn });

  registerCleanup(observer.subscribe(jest.fn()));
  await setImmediate();

  expect(observer.getCurrentResult().data).toHaveLength(1);
});
