import type { MemberReference } from '@moftah/api-client';

import { Stack } from '@/navigation/Stack';
import { ChoosePartnerScreen } from '@/screens/Deals/ChoosePartnerScreen';
import { DealDetailScreen } from '@/screens/Deals/DealDetailScreen';
import { DealSplitScreen } from '@/screens/Deals/DealSplitScreen';
import { EarningsScreen } from '@/screens/Deals/EarningsScreen';
import { StartDealScreen } from '@/screens/Deals/StartDealScreen';

export type DealParamList = {
  StartDeal: { unitId?: string; leadId?: string; projectName?: string; salePriceEgp?: number };
  DealDetail: { dealId: string };
  ChoosePartner: { dealId: string };
  DealSplit: { dealId: string; partner: MemberReference };
  Earnings: undefined;
};

export const dealRoutes = (
  <>
    <Stack.Screen name="StartDeal" component={StartDealScreen} />
    <Stack.Screen
      name="DealDetail"
      component={DealDetailScreen}
      getId={({ params }) => params.dealId}
    />
    <Stack.Screen name="ChoosePartner" component={ChoosePartnerScreen} />
    <Stack.Screen name="DealSplit" component={DealSplitScreen} />
    <Stack.Screen name="Earnings" component={EarningsScreen} />
  </>
);
