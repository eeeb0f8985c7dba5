import type { LeadSummary } from '@moftah/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import { ContactButtons } from '@/components/ContactButtons';
import { DetailRow } from '@/components/DetailRow';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatEgp } from '@/lib/numbers';
import { formatPhone } from '@/lib/phone';
import { isolateDirection } from '@/lib/text';
import { globalStyles, spacing } from '@/theme';

interface LeadProfileCardProps extends PropsWithChildren {
  lead: LeadSummary;
  statusControl?: ReactNode;
}

export function LeadProfileCard({
  lead,
  statusControl,
  children,
}: LeadProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const hasDetails = Boolean(lead.interest ?? lead.budgetEgp ?? children);
  return (
    <Card style={globalStyles.stack}>
      <View style={styles.header}>
        <Avatar name={lead.name} size={isNarrowWindow ? 'regular' : 'large'} variant="solid" />
        <View style={[globalStyles.rowBetween, styles.identity]}>
          <View style={globalStyles.shrink}>
            <AppText role="heading" variant={isNarrowWindow ? 'section' : 'headline'}>
              {lead.name}
            </AppText>
            <AppText selectable variant="caption" color="secondary">
              {formatPhone(lead.phone)}
            </AppText>
          </View>
          {statusControl}
        </View>
      </View>
      <ContactButtons phone={lead.phone} />
      {hasDetails && <Divider />}
      {lead.interest !== null && (
        <DetailRow label={t('lead.interest')} value={isolateDirection(lead.interest)} />
      )}
      {lead.budgetEgp !== null && (
        <DetailRow label={t('lead.budget')} value={formatEgp(lead.budgetEgp)} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, flexWrap: 'wrap' },
});
