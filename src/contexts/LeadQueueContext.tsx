import { focusManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { enqueueLead, isPendingEntry, type LeadSender, sendQueuedLeads } from '@/lib/leadQueue';
import {
  deleteQueuedLeads,
  type LeadDraft,
  loadLeadQueue,
  type StoredLeadQueue,
} from '@/lib/leadQueueStorage';
import { convertQueuedLead, type ListedLead, omitDeliveredLeads } from '@/lib/leads';
import { flattenPages } from '@/lib/paging';
import { cacheCreatedLead, useLeads } from '@/queries/leads';

import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

const RETRY_DELAY_MS = 10_000;
const EMPTY_QUEUE: StoredLeadQueue = { entries: [], unreadableLeadIds: [] };

interface LeadQueueContextValue {
  /** The leads that wait to be sent, newest first. */
  queuedLeads: ListedLead[];
  /** The newest leads on the server. They are loaded at start, so that they open offline. */
  cachedLeads: ListedLead[];
  unreadableLeadIds: string[];
  /** Adds a lead or replaces a queued one. Rejects if the lead could not be kept. */
  saveLead: (lead: LeadDraft, options: { isEdited: boolean }) => Promise<void>;
  discardLeads: (leadIds: string[]) => Promise<void>;
}

const LeadQueueContext = createContext<LeadQueueContextValue | null>(null);

export function LeadQueueProvider({ children }: PropsWithChildren): ReactNode {
  const sender = useLeadSender();
  const cachedLeads = flattenPages(useLeads({}).data);
  const queueQuery = useQuery({
    queryKey: ['leadQueue', sender.memberId],
    queryFn: () => loadLeadQueue(sender.memberId),
    networkMode: 'always',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_DELAY_MS,
  });
  const { mutate: startDelivery, isPending: isDelivering } = useMutation({
    // Mutations of one scope run one at a time.
    scope: { id: 'leadQueue' },
    mutationFn: () => sendQueuedLeads(sender),
    onSettled: () => queueQuery.refetch(),
  });
  const { entries, unreadableLeadIds } = queueQuery.data ?? EMPTY_QUEUE;
  useDeliveryTriggers(startDelivery, { needsRetry: !isDelivering && entries.some(isPendingEntry) });

  const value: LeadQueueContextValue = {
    queuedLeads: omitDeliveredLeads(entries.map(convertQueuedLead).reverse(), cachedLeads),
    cachedLeads,
    unreadableLeadIds,
    async saveLead(lead, options) {
      await enqueueLead(sender, lead, options);
      await queueQuery.refetch();
      startDelivery();
    },
    async discardLeads(leadIds) {
      await deleteQueuedLeads(sender.memberId, leadIds);
      await queueQuery.refetch();
    },
  };
  return <LeadQueueContext value={value}>{children}</LeadQueueContext>;
}

function useLeadSender(): LeadSender {
  const { session } = useSession();
  const queryClient = useQueryClient();
  if (!session) throw new Error('useLeadSender was called with session=null');
  return {
    memberId: session.member.id,
    token: session.token,
    onSent: (lead) => cacheCreatedLead(queryClient, lead),
  };
}

/** Calls startDelivery at start, on reconnect, on foreground, and after a delay if needsRetry. */
function useDeliveryTriggers(
  startDelivery: () => void,
  { needsRetry }: { needsRetry: boolean },
): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    startDelivery();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) startDelivery();
    });
  }, [isOnline, startDelivery]);

  useEffect(() => {
    if (!isOnline || !needsRetry) return;
    const timer = setTimeout(startDelivery, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline, needsRetry, startDelivery]);
}

export function useLeadQueue(): LeadQueueContextValue {
  return useRequiredContext(LeadQueueContext, 'LeadQueueContext');
}
