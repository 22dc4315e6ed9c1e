import { createQueryClient } from './queryClient';
import { watchQuery } from './watchQuery';

const query = { queryKey: ['activity'], queryFn: async () => 'open trip' };

test('a watcher receives a result that was fetched before it subscribed', async () => {
  const queryClient = createQueryClient();
  await queryClient.fetchQuery(query);
  const handleData = jest.fn();

  watchQuery(queryClient, query, handleData);

  expect(handleData.mock.calls).toEqual([['open trip']]);
});

test('a fetched result is reported once', async () => {
  const handleData = jest.fn();

  watchQuery(createQueryClient(), query, handleData);
  await jest.advanceTimersByTimeAsync(0);

  expect(handleData.mock.calls).toEqual([['open trip']]);
});
