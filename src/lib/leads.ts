import type { LeadListItem, LeadStatus } from '@moftah/api-client';

import type { Tone } from '@/theme';

import { countDaysFromToday } from './dates';
import type { QueuedLead } from './leadQueueStorage';
import { formatPhoneInput } from './phone';
import { convertToWesternDigits } from './text';

const LETTER_PATTERN = /[a-z\u0621-\u064a]/i;

/** A lead from the server, or one that is only on the phone if it has queueEntry. */
export interface ListedLead extends LeadListItem {
  queueEntry?: QueuedLead;
}

export type LeadFilter = 'all' | 'followUpDue' | LeadStatus;

export const LEAD_STATUS_TONES: Record<LeadStatus, Tone> = {
  new: 'info',
  contacted: 'neutral',
  qualified: 'partner',
  lost: 'danger',
  converted: 'success',
};

export function convertQueuedLead(entry: QueuedLead): ListedLead {
  return {
    ...entry.lead,
    status: 'new',
    source: 'self',
    followUpAt: null,
    isProtected: false,
    createdAt: entry.queuedAt,
    queueEntry: entry,
  };
}

/**
 * Returns queuedLeads without those that savedLeads has, as it does after a lost response.
 *
 * An edited lead stays, because the server's copy is older.
 */
export function omitDeliveredLeads(
  queuedLeads: ListedLead[],
  savedLeads: ListedLead[],
): ListedLead[] {
  return queuedLeads.filter(
    (lead) => lead.queueEntry?.isEdited || !savedLeads.some(({ id }) => id === lead.id),
  );
}

export function matchesFilter({ status, followUpAt }: ListedLead, filter: LeadFilter): boolean {
  if (filter !== 'followUpDue') return filter === 'all' || filter === status;
  return status !== 'lost' && followUpAt !== null && countDaysFromToday(followUpAt) <= 0;
}

function buildNameKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f\u064b-\u0655]/g, '') // Spaces, accents and hamza.
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه');
}

/** The search of the leads that the server cannot search: queued ones, and cached ones offline. */
export function matchesSearch(lead: { name: string; phone: string }, searchText: string): boolean {
  if (buildNameKey(lead.name).includes(buildNameKey(searchText))) return true;
  const digits = convertToWesternDigits(searchText).replace(/\D/g, '');
  if (!digits || LETTER_PATTERN.test(searchText)) return false;
  const internationalPrefix = formatPhoneInput(searchText).replace(/ /g, '');
  return lead.phone.includes(digits) || lead.phone.startsWith(internationalPrefix);
}
