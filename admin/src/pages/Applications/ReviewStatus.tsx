import type { AdminApplication, ApplicationStatus } from '@moftah/api-client';
import { differenceInHours, isPast } from 'date-fns';
import type { ReactElement } from 'react';

import { StatusBadge } from '../../components/StatusBadge';
import { formatDuration } from '../../lib/dates';
import type { Label, Labels } from '../../lib/labels';

const WARNING_PERIOD_HOURS = 12;

export const APPLICATION_STATUS_LABELS: Labels<ApplicationStatus> = {
  pending: { text: 'Pending', tone: 'yellow' },
  approved: { text: 'Approved', tone: 'green' },
  rejected: { text: 'Rejected', tone: 'red' },
};

function getTimeLeftLabel(reviewDueAt: string): Label {
  if (isPast(reviewDueAt)) return { text: `${formatDuration(reviewDueAt)} overdue`, tone: 'red' };
  const isUrgent = differenceInHours(reviewDueAt, new Date()) < WARNING_PERIOD_HOURS;
  return { text: `${formatDuration(reviewDueAt)} left`, tone: isUrgent ? 'yellow' : 'blue' };
}

export function ReviewStatus({ application }: { application: AdminApplication }): ReactElement {
  const { status, reviewDueAt } = application;
  return (
    <StatusBadge
      {...(status === 'pending'
        ? getTimeLeftLabel(reviewDueAt)
        : APPLICATION_STATUS_LABELS[status])}
    />
  );
}
