import { UnstyledButton } from '@mantine/core';
import type { AdminQueues } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { StatCard } from '../../components/StatCard';
import { StatusBadge } from '../../components/StatusBadge';
import { formatTimeAgo } from '../../lib/dates';
import { formatNumber } from '../../lib/numbers';
import classes from './Overview.module.css';

const CARDS: { queueName: keyof AdminQueues; label: string; path: string }[] = [
  { queueName: 'applications', label: 'Applications', path: '/applications' },
  { queueName: 'cils', label: 'CILs to decide', path: '/cils' },
  { queueName: 'payouts', label: 'Invoices to pay', path: '/payouts' },
  { queueName: 'sheetReviews', label: 'Imports to review', path: '/sheets?health=needs_review' },
  {
    queueName: 'deletionRequests',
    label: 'Deletion requests',
    path: '/members?hasDeletionRequest=true',
  },
];

export function QueueCards({ queues }: { queues: AdminQueues }): ReactElement[] {
  const overdueCount = queues.overdueApplications.itemCount;
  return CARDS.map(({ queueName, label, path }) => {
    const { itemCount, oldestItemAt } = queues[queueName];
    return (
      <UnstyledButton key={queueName} component={Link} to={path} className={classes.cardLink}>
        <StatCard
          label={label}
          value={formatNumber(itemCount)}
          badge={
            queueName === 'applications' &&
            overdueCount > 0 && <StatusBadge text={`${overdueCount} overdue`} tone="red" />
          }
          caption={oldestItemAt ? `Oldest: ${formatTimeAgo(oldestItemAt)}` : 'Nothing waiting'}
        />
      </UnstyledButton>
    );
  });
}
