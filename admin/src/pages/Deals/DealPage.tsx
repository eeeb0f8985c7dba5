import { Anchor, SimpleGrid } from '@mantine/core';
import { type AdminDeal, getMemberDeal } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { DetailList } from '../../components/DetailList';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { StatCard } from '../../components/StatCard';
import { StatusBadge } from '../../components/StatusBadge';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { formatDate } from '../../lib/dates';
import { DEAL_STAGE_LABELS } from '../../lib/labels';
import { formatEgp, formatNumber, formatPercent } from '../../lib/numbers';
import { joinPhrases } from '../../lib/text';
import { formatDealName, getPayoutLabel } from './columns';
import { DealActions } from './DealActions';
import { HistoryPanel } from './HistoryPanel';
import { SharesPanel } from './SharesPanel';

export function DealPage(): ReactElement {
  return (
    <QueryContent query={useRouteRecord('deals', getMemberDeal)}>
      {(deal) => (
        <Page
          title={`D-${deal.number}: ${formatDealName(deal)}`}
          breadcrumbs={[{ label: 'Deals', path: '/deals' }]}
          badges={<StatusBadge {...DEAL_STAGE_LABELS[deal.stage]} />}
          actions={<DealActions deal={deal} />}
        >
          <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="sm">
            <StatCard
              label="Sale price"
              value={formatEgp(deal.salePriceEgp)}
              caption={`List price ${formatEgp(deal.listPriceEgp)}`}
            />
            <StatCard
              label="Commission"
              value={formatPercent(deal.commissionRate)}
              caption="Fixed when the deal started"
            />
            <StatCard
              label="Payout"
              value={formatEgp(deal.payoutEgp)}
              tone={deal.payoutStatus ? 'green' : 'gray'}
              caption={getPayoutLabel(deal)?.text ?? 'Tracked from reservation'}
            />
          </SimpleGrid>
          <SplitLayout
            start={
              <>
                <SharesPanel deal={deal} />
                <DetailsPanel deal={deal} />
              </>
            }
            end={<HistoryPanel deal={deal} />}
          />
        </Page>
      )}
    </QueryContent>
  );
}

function DetailsPanel({ deal }: { deal: AdminDeal }): ReactElement {
  const { project, code, areaM2 } = deal.unit;
  return (
    <Panel title="Details">
      <DetailList
        details={{
          Client: deal.lead.name,
          Project: (
            <Anchor component={Link} to={`/projects/${project.id}`}>
              {project.name}
            </Anchor>
          ),
          Unit: joinPhrases(code, `${formatNumber(areaM2)} m²`),
          'Invoiced on': deal.invoicedAt && formatDate(deal.invoicedAt),
          'Paid on': deal.paidAt && formatDate(deal.paidAt),
          'Payment reference': deal.paymentReference,
          'Cancelled because': deal.cancellationReason,
        }}
      />
    </Panel>
  );
}
