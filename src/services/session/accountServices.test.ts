import { onlineManager } from '@tanstack/react-query';
import { openTestAccount } from '../../../tests/support/openTestAccount';

afterEach(() => onlineManager.setOnline(true));

it('runs a SQLite query while React Query considers the phone offline', async () => {
  const { queryClient, database } = await openTestAccount();
  onlineManager.setOnline(false);

  const rows = await queryClient.fetchQuery({
    queryKey: ['site'],
    queryFn: () => database.getAll('SELECT id FROM sites'),
  });

  expect(rows).toEqual([]);
});
