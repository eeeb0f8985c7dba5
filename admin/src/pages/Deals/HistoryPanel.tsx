import { Timeline } from '@mantine/core';
import type { AdminDeal } from '@moftah/api-client';
import { compareDesc } from 'date-fns';
import type { ReactElement } from 'react';

import { Panel } from '../../components/Panel';
import { RecordCell } from '../../components/tables/RecordCell';
import { formatDateTime } from '../../lib/dates';
import { DEAL_STAGE_LABELS } from '../../lib/labels';
import { formatEgp } from '../../lib/numbers';

export function HistoryPanel({ deal }: { deal: AdminDeal }): ReactElement {
  const events = [
    ...deal.stageHistory.map(({ stage, changedAt, isByAdmin }) => ({
      changedAt,
      title: DEAL_STAGE_LABELS[stage].text + (isByAdmin ? ', by the network team' : ''),
    })),
    ...deal.priceHistory.map(({ previousPriceEgp, priceEgp, changedAt }) => ({
      changedAt,
      title: `Sale price changed from ${formatEgp(previousPriceEgp)} to ${formatEgp(priceEgp)}`,
    })),
  ].sort((first, second) => compareDesc(first.changedAt, second.changedAt));

  return (
    <Panel title="History">
      <Timeline active={0} bulletSize={14} lineWidth={2} mt={4}>
        {events.map(({ title, changedAt }, index) => (
          <Timeline.Item key={index} mt={index === 0 ? 0 : 'md'}>
            <RecordCell isPrimary title={title} caption={formatDateTime(changedAt)} />
          </Timeline.Item>
        ))}
      </Timeline>
    </Panel>
  );
}
