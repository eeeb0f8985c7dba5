/** Delivery of queued leads. `POST /leads` is idempotent, so sending a lead again is safe. */
import { createLead, getErrorCode, getFieldErrors, type LeadSummary } from '@moftah/api-client';

import { buildBearerOptions, isTokenRefused } from './authorization';
import {
  buildQueuedLead,
  deleteQueuedLeads,
  type LeadDraft,
  loadLeadQueue,
  type QueuedLead,
  saveQueuedLead,
} from './leadQueueStorage';

/** The API's refusals of a lead's content. Every other failure is retried. */
const REJECTION_CODES = ['invalid_input', 'payload_too_large'];

export interface LeadSender {
  memberId: string;
  token: string;
  /** Runs once the server has the lead, and before the lead leaves the queue. */
  onSent: (lead: LeadSummary) => Promise<void>;
}

async function sendLead(sender: LeadSender, lead: LeadDraft): Promise<void> {
  // The default header could belong to another member by the time this request starts.
  const savedLead = await createLead(lead, buildBearerOptions(sender.token));
  // A captive portal answers 200 without forwarding the request.
  if (savedLead.id !== lead.id) throw new Error(`the response does not contain id=${lead.id}`);
  await sender.onSent(savedLead);
}

/** Stores lead, or sends it at once if storage is full. Rejects if neither is possible. */
export async function enqueueLead(sender: LeadSender, lead: LeadDraft): Promise<void> {
  try {
    await saveQueuedLead(sender.memberId, buildQueuedLead(lead));
  } catch {
    await sendLead(sender, lead);
    // A corrected lead has an earlier entry. The lead is saved even if this deletion fails.
    await Promise.allSettled([deleteQueuedLeads(sender.memberId, [lead.id])]);
  }
}

async function sendQueuedLead(sender: LeadSender, entry: QueuedLead): Promise<void> {
  try {
    await sendLead(sender, entry.lead);
  } catch (error) {
    if (!REJECTION_CODES.includes(getErrorCode(error))) throw error;
    const rejectionCode = getFieldErrors(error)[0]?.code ?? getErrorCode(error);
    await saveQueuedLead(sender.memberId, { ...entry, rejectionCode });
    return;
  }
  await deleteQueuedLeads(sender.memberId, [entry.lead.id]);
}

function affectsEveryLead(error: unknown): boolean {
  return isTokenRefused(error) || getErrorCode(error) === 'network_error';
}

export function isPendingEntry(entry: QueuedLead): boolean {
  return entry.rejectionCode === null;
}

/** Sends the member's pending leads, oldest first. A lead that fails stays for the next call. */
export async function sendQueuedLeads(sender: LeadSender): Promise<void> {
  const { entries } = await loadLeadQueue(sender.memberId);
  for (const entry of entries.filter(isPendingEntry)) {
    try {
      await sendQueuedLead(sender, entry);
    } catch (error) {
      if (affectsEveryLead(error)) return;
    }
  }
}
