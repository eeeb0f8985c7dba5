import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { countDaysFromToday } from '@/lib/dates';
import { isPendingEntry } from '@/lib/leadQueue';
import type { QueuedLead } from '@/lib/leadQueueStorage';
import { LEAD_STATUS_TONES, type ListedLead } from '@/lib/leads';
import { globalStyles, spacing } from '@/theme';

export function LeadBadges({ lead }: { lead: ListedLead }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[globalStyles.rowWrap, styles.badges]}>
      <Badge label={t(`lead.status.${lead.status}`)} tone={LEAD_STATUS_TONES[lead.status]} />
      {lead.queueEntry && <SyncBadge entry={lead.queueEntry} />}
      {lead.followUpAt && <FollowUpBadge followUpAt={lead.followUpAt} />}
      {lead.isProtected && <Badge label={t('lead.protected')} tone="success" icon={ShieldCheck} />}
      {lead.source === 'assigned' && <Badge label={t('lead.fromNetwork')} />}
    </View>
  );
}

function SyncBadge({ entry }: { entry: QueuedLead }): ReactNode {
  const { t } = useTranslation();
  return isPendingEntry(entry) ? (
    <Badge label={t('leadQueue.pending')} tone="warning" icon={CloudUpload} />
  ) : (
    <Badge label={t('leadQueue.rejected')} tone="danger" icon={CircleAlert} />
  );
}

function FollowUpBadge({ followUpAt }: { followUpAt: string }): ReactNode {
  const { t } = useTranslation();
  const dayOffset = countDaysFromToday(followUpAt);
  if (dayOffset > 0) return null;
  return dayOffset === 0 ? (
    <Badge label={t('followUp.callToday')} tone="warning" />
  ) : (
    <Badge label={t('followUp.overdue')} tone="danger" />
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs, marginTop: spacing.xs },
});
