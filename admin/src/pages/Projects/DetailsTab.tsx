import { Button, Image, Paper, SimpleGrid } from '@mantine/core';
import type { AdminProjectDetail } from '@moftah/api-client';
import { ImagePlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { DetailList } from '../../components/DetailList';
import { Panel } from '../../components/Panel';
import { SplitLayout } from '../../components/SplitLayout';
import { StatCard } from '../../components/StatCard';
import { StateMessage } from '../../components/StateMessage';
import { formatDateTime } from '../../lib/dates';
import { formatEgp, formatNumber, formatPercent } from '../../lib/numbers';
import { joinPhrases } from '../../lib/text';
import { formatLocation } from './projects';

export function DetailsTab({ project }: { project: AdminProjectDetail }): ReactElement {
  const { developer, startingPriceEgp, launchPriceEgp, launchedAt } = project;
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="sm" mb="md">
        <StatCard label="Commission" value={formatPercent(project.commissionRate)} tone="green" />
        <StatCard
          label="Starting price"
          value={startingPriceEgp ? formatEgp(startingPriceEgp) : '–'}
        />
        <StatCard label="Available units" value={formatNumber(project.availableUnitCount)} />
      </SimpleGrid>
      <SplitLayout
        start={
          <Panel title="About">
            <DetailList
              details={{
                Developer: developer.name,
                Location: formatLocation(project),
                'Launch price': launchPriceEgp && formatEgp(launchPriceEgp),
                Launched: launchedAt && formatDateTime(launchedAt),
                'Last synced': developer.lastSyncedAt && formatDateTime(developer.lastSyncedAt),
                'Payment plans':
                  joinPhrases(...project.paymentPlans.map(({ name }) => name)) || 'None yet',
                Description: project.description,
              }}
            />
          </Panel>
        }
        end={<CoverPhoto project={project} />}
      />
    </>
  );
}

function CoverPhoto({ project }: { project: AdminProjectDetail }): ReactElement {
  const [cover] = project.photos;
  if (cover) return <Image src={cover.url} alt="Cover photo" radius="lg" h={300} />;
  return (
    <Paper withBorder>
      <StateMessage
        icon={ImagePlus}
        title="No cover photo"
        description="Members see a placeholder until you add one."
        action={
          <Button component={Link} to={`/projects/${project.id}/photos`} variant="default">
            Add photos
          </Button>
        }
      />
    </Paper>
  );
}
