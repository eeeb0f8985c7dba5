import { Anchor, Group, Progress, Stack, Text } from '@mantine/core';
import type { StageTotals } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Panel } from '../../components/Panel';
import { DEAL_STAGE_LABELS } from '../../lib/labels';
import { formatCompactNumber, formatCount } from '../../lib/numbers';

export function PipelinePanel({ pipeline }: { pipeline: StageTotals[] }): ReactElement {
  const maxSalesEgp = Math.max(1, ...pipeline.map(({ salesEgp }) => salesEgp));
  return (
    <Panel title="Pipeline" description="Sales value by stage, in EGP">
      <Stack justify="space-around" h={248} gap="xs">
        {pipeline.map(({ stage, dealCount, salesEgp, payoutEgp }) => (
          <div key={stage} role="group" aria-label={DEAL_STAGE_LABELS[stage].text}>
            <Group gap="xs" mb={6} align="baseline">
              <Anchor component={Link} to={`/deals?stage=${stage}`} fw={600} c="inherit">
                {DEAL_STAGE_LABELS[stage].text}
              </Anchor>
              <Text size="xs" c="dimmed" flex={1}>
                {formatCount(dealCount, 'deal')} · {formatCompactNumber(payoutEgp)} commission
              </Text>
              <Text fw={700}>{formatCompactNumber(salesEgp)}</Text>
            </Group>
            <Progress
              aria-hidden
              value={(100 * salesEgp) / maxSalesEgp}
              color={stage === 'closed' ? 'green.7' : 'blue'}
              size={10}
              bg="gray.1"
            />
          </div>
        ))}
      </Stack>
    </Panel>
  );
}
