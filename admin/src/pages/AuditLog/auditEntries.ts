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

function formatDetailValue(key: string, value: unknown): string {
  if (key.endsWith('Egp')) return formatEgp(Number(value));
  if (/(Pct|Rate)$/.test(key)) return formatPercent(Number(value));
  if (key.endsWith('At')) return formatDateTime(String(value));
  if (Array.isArray(value)) return value.map((item) => formatFieldName(String(item))).join(', ');
  return String(value);
}

/** Formats `salePriceEgp` as "sale price". */
function formatFieldName(name: string): string {
  return name.replace(/(Egp|Pct)$/, '').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function isReadable(key: string, value: unknown): boolean {
  const values = [value].flat();
  return (
    !/Ids?$/.test(key) && values.length > 0 && values.every((item) => typeof item !== 'object')
  );
}

export function describeDetails({ details }: AuditEntry): string {
  return Object.entries(details)
    .filter(([key, value]) => isReadable(key, value))
    .map(([key, value]) => `${formatFieldName(key)}: ${formatDetailValue(key, value)}`)
    .join(' · ');
}
