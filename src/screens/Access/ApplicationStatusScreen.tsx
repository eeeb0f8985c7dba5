import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { MenuRow } from '@/components/MenuRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SupportRow } from '@/components/SupportRow';
import { isolateDirection } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useApplicationProgress } from '@/queries/applications';
import { spacing } from '@/theme';

import { ApplicationSummaryCard } from './components/ApplicationSummaryCard';

const STATUS_APPEARANCES = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
} as const;

export function ApplicationStatusScreen({
  navigation,
  route,
}: ScreenProps<'ApplicationStatus'>): ReactNode {
  const { t } = useTranslation();
  const progressQuery = useApplicationProgress(route.params.application);
  const application = progressQuery.data ?? route.params.application;
  const { status, type, fullName, email, rejectionReason } = application;
  const { icon, tone } = STATUS_APPEARANCES[status];

  const footers = {
    pending: null,
    approved: (
      <Button
        label={t('setPassword.title')}
        onPress={() => navigation.navigate('SetPassword', { email, purpose: 'invitation' })}
      />
    ),
    rejected: (
      <Button
        label={t('application.applyAgain')}
        onPress={() => navigation.navigate('Apply', { type, fullName, email })}
      />
    ),
  };

  return (
    <Screen header={<ScreenHeader title={t('application.title')} />} footer={footers[status]}>
      <ScreenScrollView onRefresh={progressQuery.refetch}>
        <ErrorNotice error={progressQuery.error} />
        <Card style={styles.statusCard}>
          <IconTile icon={icon} tone={tone} size="large" />
          <Badge label={t(`application.${status}.label`)} tone={tone} />
          <AppText variant="headline" align="center" aria-live="polite">
            {t(`application.${status}.headline`)}
          </AppText>
          <AppText color="secondary" align="center">
            {t(`application.${status}.message`)}
          </AppText>
        </Card>
        {rejectionReason !== null && (
          <Notice
            tone="danger"
            title={t('application.reason')}
            message={isolateDirection(rejectionReason)}
          />
        )}
        <ApplicationSummaryCard application={application} />
        <RowGroup>
          <SupportRow />
          {status !== 'rejected' && (
            <MenuRow
              icon={UserRoundPlus}
              title={t('application.useAnotherEmail')}
              onPress={() => navigation.navigate('Apply')}
            />
          )}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusCard: { alignItems: 'center', padding: spacing.xl },
});
