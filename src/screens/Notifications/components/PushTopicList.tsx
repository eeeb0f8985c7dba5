import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { NotificationIcon } from '@/components/notifications/NotificationIcon';

const TOPICS = [
  { topic: 'leads', kind: 'lead_assigned' },
  { topic: 'deals', kind: 'payout_status_changed' },
  { topic: 'launches', kind: 'launch_published' },
] as const;

export function PushTopicList(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {TOPICS.map(({ topic, kind }) => (
        <ListRow
          key={topic}
          leading={<NotificationIcon kind={kind} />}
          title={t(`push.topics.${topic}.title`)}
          subtitle={t(`push.topics.${topic}.description`)}
        />
      ))}
    </RowGroup>
  );
}
