import type {
  AdminUnitSummary,
  DealStage,
  Language,
  MemberType,
  PayoutStatus,
  SheetSourceHealth,
  UnitStatus,
  UnitType,
} from '@moftah/api-client';

import type { Tone } from '../theme';

export interface Label {
  text: string;
  tone?: Tone;
}

export type Labels<Value extends string> = Record<Value, Label>;

export interface Option<Value = string> {
  value: Value;
  label: string;
  description?: string;
}

export function listOptions<Value extends string>(labels: Labels<Value>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value].text }));
}

export const MEMBER_TYPE_LABELS: Labels<MemberType> = {
  broker: { text: 'Broker' },
  individual: { text: 'Individual partner' },
};

export const LANGUAGE_LABELS: Labels<Language> = {
  en: { text: 'English' },
  ar: { text: 'Arabic' },
};

export const INVITED_LABEL: Label = { text: 'Invited', tone: 'blue' };

export const DEAL_STAGE_LABELS: Labels<DealStage> = {
  eoi: { text: 'EOI' },
  reservation: { text: 'Reservation', tone: 'blue' },
  contract: { text: 'Contract', tone: 'grape' },
  closed: { text: 'Closed', tone: 'green' },
  cancelled: { text: 'Cancelled', tone: 'red' },
};

export const PAYOUT_STATUS_LABELS: Labels<PayoutStatus> = {
  expected: { text: 'Expected', tone: 'blue' },
  invoiced: { text: 'Invoiced', tone: 'yellow' },
  paid: { text: 'Paid', tone: 'green' },
};

export const SHEET_HEALTH_LABELS: Labels<SheetSourceHealth> = {
  healthy: { text: 'Healthy', tone: 'green' },
  syncing: { text: 'Syncing', tone: 'blue' },
  needs_review: { text: 'Needs review', tone: 'yellow' },
  needs_mapping: { text: 'Unknown values', tone: 'yellow' },
  failing: { text: 'Failing', tone: 'red' },
  stale: { text: 'Stale', tone: 'yellow' },
  never_synced: { text: 'Never synced' },
  retired: { text: 'Retired' },
};

export const UNIT_TYPE_LABELS: Labels<UnitType> = {
  apartment: { text: 'Apartment' },
  villa: { text: 'Villa' },
  townhouse: { text: 'Townhouse' },
  duplex: { text: 'Duplex' },
  chalet: { text: 'Chalet' },
  office: { text: 'Office' },
  retail: { text: 'Retail' },
};

export const UNIT_STATUS_LABELS: Labels<UnitStatus> = {
  available: { text: 'Available', tone: 'green' },
  reserved: { text: 'Reserved', tone: 'yellow' },
  sold: { text: 'Sold', tone: 'red' },
};

export const UNLISTED_LABEL: Label = { text: 'No longer listed' };

export function getUnitStatusLabel({ isListed, status }: AdminUnitSummary): Label {
  return isListed ? UNIT_STATUS_LABELS[status] : UNLISTED_LABEL;
}
