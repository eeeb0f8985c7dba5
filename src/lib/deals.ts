import type {
  DealStage,
  DealSummary,
  DealUnit,
  MemberReference,
  PayoutStatus,
} from '@moftah/api-client';

import { i18n } from '@/i18n';

import { isolateLeftToRight } from './text';
import { formatUnitTitle } from './units';

export const STAGE_STEPS: DealStage[] = ['eoi', 'reservation', 'contract', 'closed'];
export const PAYOUT_STEPS: PayoutStatus[] = ['expected', 'invoiced', 'paid'];

export function formatDealNumber({ number }: Pick<DealSummary, 'number'>): string {
  return isolateLeftToRight(`D-${number}`);
}

export function formatDealUnit({ project, code }: DealUnit): string {
  return formatUnitTitle({ projectName: project.name, code });
}

export function formatAffiliation({ firmName, type }: MemberReference): string {
  return firmName ?? i18n.t(`membership.types.${type}`);
}

export function isPayoutVoided({ stage, payoutStatus }: DealSummary): boolean {
  return stage === 'cancelled' && payoutStatus === null;
}
