import { Stack } from '@/navigation/Stack';
import { CreateQuoteScreen } from '@/screens/Quotes/CreateQuoteScreen';
import { MyQuotesScreen } from '@/screens/Quotes/MyQuotesScreen';
import { QuoteDetailScreen } from '@/screens/Quotes/QuoteDetailScreen';

export type QuoteParamList = {
  CreateQuote: { unitId?: string; planId?: string; leadId?: string };
  QuoteDetail: { quoteId: string };
  MyQuotes: undefined;
};

export const quoteRoutes = (
  <>
    <Stack.Screen name="CreateQuote" component={CreateQuoteScreen} />
    <Stack.Screen
      name="QuoteDetail"
      component={QuoteDetailScreen}
      getId={({ params }) => params.quoteId}
    />
    <Stack.Screen name="MyQuotes" component={MyQuotesScreen} />
  </>
);
