import type { ReactNode } from 'react';

import { useLeadQueue } from '@/contexts/LeadQueueContext';
import type { ScreenProps } from '@/navigation/types';

import { QueuedLeadDetail } from './components/QueuedLeadDetail';
import { SavedLeadDetail } from './components/SavedLeadDetail';

export function LeadDetailScreen({ route }: ScreenProps<'LeadDetail'>): ReactNode {
  const { leadId } = route.params;
  const queuedLead = useLeadQueue().queuedLeads.find(({ id }) => id === leadId);
  return queuedLead ? <QueuedLeadDetail lead={queuedLead} /> : <SavedLeadDetail leadId={leadId} />;
}
