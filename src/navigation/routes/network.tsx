export type NetworkParamList = {
  OfferDetail: { offerId: string };
};

export const networkRoutes = <></>;
