import type { NotificationKind, NotificationSummary } from '@moftah/api-client';

/** `kind` is any string, because a newer server can send a kind that this version lacks. */
export interface NotificationPreview extends Pick<
  NotificationSummary,
  'id' | 'refId' | 'title' | 'body'
> {
  kind: string;
}

export type RecordType = 'lead' | 'cil' | 'deal' | 'offer' | 'visit' | 'project' | 'unit';

const RECORD_TYPES: Record<string, RecordType> = {
  lead_assigned: 'lead',
  lead_follow_up_due: 'lead',
  lead_matches_found: 'lead',
  lead_unassigned: 'lead',
  cil_approved: 'cil',
  cil_rejected: 'cil',
  cil_expiring: 'cil',
  cil_expired: 'cil',
  deal_stage_changed: 'deal',
  deal_price_changed: 'deal',
  deal_split_changed: 'deal',
  payout_status_changed: 'deal',
  cobroke_requested: 'offer',
  cobroke_accepted: 'offer',
  cobroke_declined: 'offer',
  cobroke_released: 'offer',
  visit_reminder: 'visit',
  visit_cancelled: 'visit',
  launch_published: 'project',
  unit_repriced: 'unit',
  unit_unlisted: 'unit',
} satisfies Record<NotificationKind, RecordType>;

/** Returns the type of the record that the refId of a notification of this kind identifies. */
export function getRecordType(kind: string | null): RecordType | undefined {
  return kind === null ? undefined : RECORD_TYPES[kind];
}
