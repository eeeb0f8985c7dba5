import { httpClient } from '@moftah/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { createQueryClient } from '@/lib/queryClient';
import { createQuoteRecords } from '@test/quoteRecords';
import { server } from '@test/server';

import { useQuoteWizard } from './useQuoteWizard';

async function renderWizard(...idNames: ('unitId' | 'planId' | 'leadId')[]) {
  const { session, ids } = await createQuoteRecords(server);
  httpClient.defaults.baseURL = server.url;
  httpClient.defaults.headers.common.Authorization = `Bearer ${session.token}`;
  const queryClient = createQueryClient();
  const selection = Object.fromEntries(idNames.map((name) => [name, ids[name]]));
  const { result } = renderHook(() => useQuoteWizard(selection), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  return result;
}

test.each([
  ['unit', ['leadId']],
  ['plan', ['unitId']],
  ['client', ['unitId', 'planId']],
  ['preview', ['unitId', 'planId', 'leadId']],
] as const)('opens at the %s step when given %j', async (expectedStep, idNames) => {
  const result = await renderWizard(...idNames);

  expect(result.current.wizard.step).toBe(expectedStep);
});

test('creates the quote without a tap when given the unit, plan and lead', async () => {
  const result = await renderWizard('unitId', 'planId', 'leadId');

  await waitFor(() => expect(result.current.quote?.clientName).toBe('Mona Adel'));
});
