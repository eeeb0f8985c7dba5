import { Stack } from '@/navigation/Stack';
import { BookVisitScreen } from '@/screens/Visits/BookVisitScreen';
import { MyVisitsScreen } from '@/screens/Visits/MyVisitsScreen';
import { VisitDetailScreen } from '@/screens/Visits/VisitDetailScreen';

export type VisitParamList = {
  /** slotId is valid only together with its projectId. */
  BookVisit: { projectId?: string; slotId?: string; leadId?: string };
  VisitDetail: { visitId: string };
  MyVisits: undefined;
};

export const visitRoutes = (
  <>
    <Stack.Screen name="BookVisit" component={BookVisitScreen} />
    <Stack.Screen
      name="VisitDetail"
      component={VisitDetailScreen}
      getId={({ params }) => params.visitId}
    />
    <Stack.Screen name="MyVisits" component={MyVisitsScreen} />
  </>
);
