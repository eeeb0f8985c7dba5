import type {
  SheetField,
  SheetRunStatus,
  SheetRunSummary,
  SheetRunTrigger,
} from '@moftah/api-client';

import type { Labels } from '../../lib/labels';

export const PROGRESS_POLL_INTERVAL_MS = 700;

export const RUN_STATUS_LABELS: Labels<SheetRunStatus> = {
  queued: { text: 'Queued', tone: 'blue' },
  running: { text: 'Running', tone: 'blue' },
  needs_review: { text: 'Needs review', tone: 'yellow' },
  applied: { text: 'Applied', tone: 'green' },
  failed: { text: 'Failed', tone: 'red' },
  discarded: { text: 'Discarded' },
  superseded: { text: 'Replaced' },
};

export const RUN_COUNTS = [
  { field: 'newCount', label: 'New' },
  { field: 'repricedCount', label: 'Repriced' },
  { field: 'updatedCount', label: 'Other changes' },
  { field: 'unlistedCount', label: 'No longer listed' },
  { field: 'unchangedCount', label: 'Unchanged' },
  { field: 'rowErrorCount', label: 'Rows to check' },
] as const;

export const TRIGGER_NAMES: Record<SheetRunTrigger, string> = {
  schedule: 'Scheduled',
  manual: 'Started by an admin',
  upload: 'Upload',
  mapping: 'Choices changed',
};

export const FIELD_NAMES: Record<SheetField, string> = {
  project: 'Project',
  code: 'Unit code',
  price: 'Price',
  area: 'Area',
  type: 'Type',
  bedrooms: 'Bedrooms',
  floor: 'Floor',
  delivery: 'Delivery',
  status: 'Status',
  finishing: 'Finishing',
  ready: 'Ready',
  currency: 'Currency',
};

export function isRunActive({ status }: SheetRunSummary): boolean {
  return status === 'queued' || status === 'running';
}

export function getRunPath({ id }: SheetRunSummary): string {
  return `/sheets/imports/${id}`;
}
