import { createDeal, type DealCreate, type DealDetail, getDeal } from '@moftah/api-client';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { rootKeys, useInvalidateResources } from './rootKeys';

export function useDeal(dealId: string): UseQueryResult<DealDetail> {
  return useQuery({ queryKey: [rootKeys.deals, 'detail', dealId], queryFn: () => getDeal(dealId) });
}

export function useCreateDeal(): UseMutationResult<DealDetail, Error, DealCreate> {
  const onSuccess = useInvalidateResources('deals', 'leads', 'offers', 'home');
  return useMutation({ mutationFn: (deal) => createDeal(deal), onSuccess });
}
