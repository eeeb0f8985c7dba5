import type { OfferRequest, OfferSummary } from '@moftah/api-client';

import { Stack } from '@/navigation/Stack';
import { AcceptRequestScreen } from '@/screens/Network/AcceptRequestScreen';
import { OfferDetailScreen } from '@/screens/Network/OfferDetailScreen';
import { PickUpOfferScreen } from '@/screens/Network/PickUpOfferScreen';
import { PostOfferScreen } from '@/screens/Network/PostOfferScreen';

export type NetworkParamList = {
  OfferDetail: { offerId: string };
  PostOffer: undefined;
  // An offer's terms never change, so these forms take them from the screen that opens them.
  PickUpOffer: { offer: OfferSummary };
  AcceptRequest: { offer: OfferSummary; request: OfferRequest };
};

export const networkRoutes = (
  <>
    <Stack.Screen
      name="OfferDetail"
      component={OfferDetailScreen}
      getId={({ params }) => params.offerId}
    />
    <Stack.Screen name="PostOffer" component={PostOfferScreen} />
    <Stack.Screen name="PickUpOffer" component={PickUpOfferScreen} />
    <Stack.Screen name="AcceptRequest" component={AcceptRequestScreen} />
  </>
);
