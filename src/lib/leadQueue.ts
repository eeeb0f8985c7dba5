/** Delivery of queued leads. `POST /leads` is idempotent, so sending a lead again is safe. */
import {
  createLead,
  getErrorCode,
  getFieldErrors,
  type LeadSummary,
  updateLead,
} from '@moftah/api-client';

import { buildBearerOptions, isTokenRefused } from './authorization';
import {
  buildQueuedLead,
  deleteQueuedLeads,
  type LeadDraft,
  loadLeadQueue,
  type QueuedLead,
  saveQueuedLead,
  settleQueuedLead,
} from './leadQueueStorage';

/** The API's refusals of a lead's content. Every other failure is retried. */
const REJECTION_CODES = ['invalid_input', 'lead_phone_locked', 'payload_too_large'];

export interface LeadSender {
  memberId: string;
  token: string;
  /** Runs once the server has the lead, and before the lead leaves the queue. */
  onSent: (lead: LeadSummary) => Promise<void>;
}

async function sendLead(sender: LeadSender, { lead, isEdited }: QueuedLead): Promise<void> {
  const { id, ...fields } = lead;
  // The default header could belong to another member by the time a request starts.
  const requestOptions = buildBearerOptions(sender.token);
  const createdLead = await createLead(lead, requestOptions);
  // The server ignores the fields of a POST whose id it already has.
  const savedLead = isEdited ? await updateLead(id, fields, requestOptions) : createdLead;
  // A captive portal answers 200 without forwarding the request.
  if (savedLead.id !== id) throw new Error(`the response does not contain id=${id}`);
  await sender.onSent(savedLead);
}

/** Stores lead, or sends it at once if storage is full. Rejects if neither is possible. */
export async function enqueueLead(
  sender: LeadSender,
  lead: LeadDraft,
  { isEdited = false } = {},
): Promise<void> {
  const entry = buildQueuedLead(lead, { isEdited });
  try {
    await saveQueuedLead(sender.memberId, entry);
  } catch {
    await sendLead(sender, entry);
    // An edited lead has an earlier entry. The lead is saved even if this deletion fails.
    await Promise.allSettled([deleteQueuedLeads(sender.memberId, [lead.id])]);
  }
}

async function sendQueuedLead(sender: LeadSender, entry: QueuedLead): Promise<void> {
  let rejectionCode: string | null = null;
  try {
    await sendLead(sender, entry);
  } catch (error) {
    if (!REJECTION_CODES.includes(getErrorCode(error))) throw error;
    rejectionCode = getFieldErrors(error)[0]?.code ?? getErrorCode(error);
  }
  await settleQueuedLead(sender.memberId, entry, rejectionCode);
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
