import type { AdminDeal } from '@moftah/api-client';

import type { Column } from '../../components/tables/DataTable';
import { RecordCell } from '../../components/tables/RecordCell';
import { type Label, PAYOUT_STATUS_LABELS } from '../../lib/labels';
import { formatNumber, formatPercent } from '../../lib/numbers';
import { joinPhrases } from '../../lib/text';

export function formatDealName({ unit }: AdminDeal): string {
  return joinPhrases(unit.project.name, unit.code);
}

/** Returns null before reservation, where payout tracking starts. */
export function getPayoutLabel({ payoutStatus, stage }: AdminDeal): Label | null {
  if (payoutStatus) return PAYOUT_STATUS_LABELS[payoutStatus];
  return stage === 'cancelled' ? { text: 'Voided' } : null;
}

export const DEAL_COLUMN: Column<AdminDeal> = {
  header: 'Deal',
  renderCell: (deal) => (
    <RecordCell
      isPrimary
      title={formatDealName(deal)}
      caption={joinPhrases(`D-${deal.number}`, deal.lead.name)}
      path={`/deals/${deal.id}`}
    />
  ),
};

export const SALE_PRICE_COLUMN: Column<AdminDeal> = {
  header: 'Sale price',
  kind: 'number',
  renderCell: ({ salePriceEgp, listPriceEgp }) => (
    <RecordCell
      title={formatNumber(salePriceEgp)}
      caption={
        salePriceEgp !== listPriceEgp && (salePriceEgp > listPriceEgp ? 'Above list' : 'Below list')
      }
    />
  ),
};

export const PAYOUT_COLUMN: Column<AdminDeal> = {
  header: 'Payout',
  kind: 'number',
  renderCell: ({ payoutEgp, commissionRate }) => (
    <RecordCell isPrimary title={formatNumber(payoutEgp)} caption={formatPercent(commissionRate)} />
  ),
};
