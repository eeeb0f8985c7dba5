/**
 * The leads that the server does not have yet, in AsyncStorage.
 *
 * Each lead has its own key under its member's id, so a failed write or an unreadable entry
 * affects no other lead, and signing out deletes none.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { clearPersistedQueries } from './queryPersistence';

/**
 * Every later release must read this format. To change it, add a schema with the next `version`
 * and convert the earlier ones in readQueuedLead.
 */
const queuedLeadSchema = z.object({
  version: z.literal(1),
  lead: z.object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    interest: z.nullable(z.string()),
    budgetEgp: z.nullable(z.number()),
  }),
  queuedAt: z.string(),
  /** True if lead replaces an earlier entry, which the server may already have. */
  isEdited: z.boolean(),
  /** The server's error code, if it refused the lead. Such a lead is not sent until it is edited. */
  rejectionCode: z.nullable(z.string()),
});

export type QueuedLead = z.infer<typeof queuedLeadSchema>;
export type LeadDraft = QueuedLead['lead'];

export interface StoredLeadQueue {
  /** Oldest first. */
  entries: QueuedLead[];
  /** The entries that could not be read. They stay in storage. */
  unreadableLeadIds: string[];
}

function buildKey(memberId: string, leadId = ''): string {
  return `leadQueue.${memberId}.${leadId}`;
}

export function buildQueuedLead(lead: LeadDraft, { isEdited = false } = {}): QueuedLead {
  return { version: 1, lead, queuedAt: new Date().toISOString(), isEdited, rejectionCode: null };
}

/** Returns null if the entry has been deleted, and rejects if it is unreadable. */
async function readQueuedLead(key: string): Promise<QueuedLead | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : queuedLeadSchema.parse(JSON.parse(json));
}

export async function loadLeadQueue(memberId: string): Promise<StoredLeadQueue> {
  const keyPrefix = buildKey(memberId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries: QueuedLead[] = [];
  const unreadableLeadIds: string[] = [];
  for (const key of keys) {
    try {
      const entry = await readQueuedLead(key);
      if (entry) entries.push(entry);
    } catch {
      unreadableLeadIds.push(key.slice(keyPrefix.length));
    }
  }
  entries.sort((first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt));
  return { entries, unreadableLeadIds };
}

async function writeQueuedLead(memberId: string, entry: QueuedLead): Promise<void> {
  const key = buildKey(memberId, entry.lead.id);
  const json = JSON.stringify(entry);
  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    // The query cache shares the storage quota, and unlike a lead it can be downloaded again.
    await clearPersistedQueries();
    await AsyncStorage.setItem(key, json);
  }
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Runs writes one at a time, so that an edit cannot fall between the steps of settleQueuedLead. */
function serializeWrite(write: () => Promise<void>): Promise<void> {
  const result = lastWrite.then(write);
  lastWrite = Promise.allSettled([result]);
  return result;
}

export function saveQueuedLead(memberId: string, entry: QueuedLead): Promise<void> {
  return serializeWrite(() => writeQueuedLead(memberId, entry));
}

/** Deletes sentEntry, or stores its rejectionCode, unless it was edited while it was being sent. */
export function settleQueuedLead(
  memberId: string,
  sentEntry: QueuedLead,
  rejectionCode: string | null,
): Promise<void> {
  return serializeWrite(async () => {
    const entry = await readQueuedLead(buildKey(memberId, sentEntry.lead.id));
    if (JSON.stringify(entry) !== JSON.stringify(sentEntry)) return;
    if (rejectionCode === null) await deleteQueuedLeads(memberId, [sentEntry.lead.id]);
    else await writeQueuedLead(memberId, { ...sentEntry, rejectionCode });
  });
}

export async function deleteQueuedLeads(memberId: string, leadIds: string[]): Promise<void> {
  await AsyncStorage.multiRemove(leadIds.map((leadId) => buildKey(memberId, leadId)));
}
