export type QuoteParamList = {
  CreateQuote: { unitId?: string; planId?: string; leadId?: string };
  QuoteDetail: { quoteId: string };
  MyQuotes: undefined;
};

export const quoteRoutes = <></>;
