import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/lib/queryClient';

import { refetchResources } from './invalidation';

test('a change during the first request of a query is not missed', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['home'], queryFn }).subscribe(
    () => {},
  );

  await refetchResources(queryClient, ['home']);

  unsubscribe();
  expect(queryClient.getQueryData(['home'])).toBe('after');
});
