import type { AuditEntry } from '@moftah/api-client';

import { formatDateTime } from '../../lib/dates';
import type { Label } from '../../lib/labels';
import { formatEgp, formatPercent } from '../../lib/numbers';

/** Keyed by the part of an action before its dot. targetId is a record of the page at `path`. */
export const TARGET_TYPES: Record<string, Label & { path?: string }> = {
  admin: { text: 'Admin' },
  application: { text: 'Application', path: '/applications' },
  cil: { text: 'CIL' },
  deal: { text: 'Deal', path: '/deals' },
  developer: { text: 'Developer' },
  launch: { text: 'Launch', path: '/projects' },
  lead: { text: 'Lead' },
  member: { text: 'Member', path: '/members' },
  offer: { text: 'Offer' },
  payment_plan: { text: 'Payment plan' },
  payout: { text: 'Payout', path: '/deals' },
  project: { text: 'Project', path: '/projects' },
  project_photo: { text: 'Project photo', path: '/projects' },
  sheet_run: { text: 'Import', path: '/sheets/imports' },
  sheet_source: { text: 'Sheet', path: '/sheets' },
  visit: { text: 'Visit' },
  visit_slot: { text: 'Visit slot', path: '/visits' },
};

const HIDDEN_DETAILS = ['projects', 'extraPayments'];

/** Formats `deal.share_removed` as "Deal share removed". */
export function describeAction({ action }: AuditEntry): string {
  const [targetType = '', verb = ''] = action.split('.');
  return `${TARGET_TYPES[targetType]?.text ?? targetType} ${verb}`.replaceAll('_', ' ');
}

export function getTargetPath({ action, targetId }: AuditEntry): string | undefined {
  const [targetType = ''] = action.split('.');
  const path = TARGET_TYPES[targetType]?.path;
  return path && `${path}/${targetId}`;
}

/** Formats `salePriceEgp` as "sale price". */
function formatFieldName(name: string): string {
  return name.replace(/Egp$|Pct/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

/** Returns an empty string for a value that is absent, an identifier or in HIDDEN_DETAILS. */
function formatDetailValue(key: string, value: unknown): string {
  if (value === null || key.endsWith('Id') || HIDDEN_DETAILS.includes(key)) return '';
  if (key.endsWith('Egp')) return formatEgp(Number(value));
  if (/(Pct|Rate)$/.test(key)) return formatPercent(Number(value));
  if (key.endsWith('At')) return formatDateTime(String(value));
  if (typeof value !== 'object') return String(value);
  return Object.entries(value)
    .map(([name, item]) => formatDetailItem(key, name, item))
    .join(', ');
}

function formatDetailItem(key: string, name: string, item: unknown): string {
  if (key === 'sharePcts') return formatPercent(Number(item));
  if (key === 'fields') return formatFieldName(String(item));
  return key === 'ignoredTabs' ? String(item) : `${name} = ${item ?? 'none'}`;
}

export function describeDetails({ details }: AuditEntry): string {
  return Object.entries(details)
    .map(([key, value]) => ({ name: formatFieldName(key), text: formatDetailValue(key, value) }))
    .filter(({ text }) => text)
    .map(({ name, text }) => `${name}: ${text}`)
    .join(' · ');
}
