import type { ApplicationProgress } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { StepIndicator } from '@/components/StepIndicator';
import { formatDayAndTime } from '@/lib/dates';
import { globalStyles } from '@/theme';

const STEPS = ['apply', 'review', 'password'] as const;

export function ApplicationSummaryCard({
  application,
}: {
  application: ApplicationProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { status, reviewedAt, reviewDueAt } = application;
  return (
    <Card style={globalStyles.stack}>
      {status !== 'rejected' && (
        <>
          <StepIndicator
            labels={STEPS.map((step) => t(`application.steps.${step}`))}
            currentIndex={STEPS.indexOf(status === 'pending' ? 'review' : 'password')}
          />
          <Divider />
        </>
      )}
      <DetailRow label={t('membership.fullName')} value={application.fullName} />
      <DetailRow label={t('signIn.email')} value={application.email} />
      <DetailRow label={t('membership.type')} value={t(`membership.types.${application.type}`)} />
      <DetailRow
        label={t('application.submittedAt')}
        value={formatDayAndTime(application.submittedAt)}
      />
      <DetailRow
        label={t(reviewedAt ? 'application.reviewedAt' : 'application.reviewDueAt')}
        value={formatDayAndTime(reviewedAt ?? reviewDueAt)}
      />
    </Card>
  );
}
