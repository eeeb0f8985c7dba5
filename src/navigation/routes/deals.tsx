import { Stack } from '@/navigation/Stack';
import { DealDetailScreen } from '@/screens/Deals/DealDetailScreen';
import { StartDealScreen } from '@/screens/Deals/StartDealScreen';

export type DealParamList = {
  StartDeal: { unitId?: string; leadId?: string };
  DealDetail: { dealId: string };
  Earnings: undefined;
};

export const dealRoutes = (
  <>
    <Stack.Screen name="StartDeal" component={StartDealScreen} />
    <Stack.Screen name="DealDetail" component={DealDetailScreen} />
  </>
);
