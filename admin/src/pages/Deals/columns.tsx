import type { AdminDeal } from '@moftah/api-client';

import type { Column } from '../../components/tables/DataTable';
import { RecordCell } from '../../components/tables/RecordCell';
import { formatNumber, formatPercent } from '../../lib/numbers';

export function formatDealName({ unit }: AdminDeal): string {
  return `${unit.project.name} · ${unit.code}`;
}

export const DEAL_COLUMN: Column<AdminDeal> = {
  header: 'Deal',
  renderCell: (deal) => (
    <RecordCell
      isPrimary
      title={formatDealName(deal)}
      caption={`D-${deal.number} · ${deal.lead.name}`}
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
