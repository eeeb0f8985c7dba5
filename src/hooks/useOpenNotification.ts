import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getRecordType, type NotificationPreview, type RecordType } from '@/lib/notifications';
import type { RootStackParamList } from '@/navigation/types';
import { useMarkNotificationRead } from '@/queries/notifications';

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

const ROUTE_BUILDERS: Record<RecordType, (recordId: string) => Route> = {
  lead: (leadId) => ({ name: 'LeadDetail', params: { leadId } }),
  cil: (cilId) => ({ name: 'CilDetail', params: { cilId } }),
  deal: (dealId) => ({ name: 'DealDetail', params: { dealId } }),
  offer: (offerId) => ({ name: 'OfferDetail', params: { offerId } }),
  visit: (visitId) => ({ name: 'VisitDetail', params: { visitId } }),
  project: (projectId) => ({ name: 'ProjectDetail', params: { projectId } }),
  unit: (unitId) => ({ name: 'UnitDetail', params: { unitId } }),
};

/** Returns a function that marks a notification read and opens its record, or else the list. */
export function useOpenNotification(): (notification: NotificationPreview) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationRead();

  return useCallback(
    ({ id, kind, refId }) => {
      markRead(id);
      const recordType = getRecordType(kind);
      if (!recordType || !refId) return navigation.navigate('Notifications');
      const { name, params } = ROUTE_BUILDERS[recordType](refId);
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation, markRead],
  );
}
