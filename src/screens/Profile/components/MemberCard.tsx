import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { useMember } from '@/contexts/SessionContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { globalStyles, spacing } from '@/theme';

export function MemberCard(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card style={styles.card}>
      <Avatar name={member.fullName} size="large" variant="solid" />
      <View style={globalStyles.fill}>
        <AppText variant={isNarrowWindow ? 'section' : 'headline'}>{member.fullName}</AppText>
        <AppText color="secondary">{member.firmName ?? member.email}</AppText>
        <View style={styles.badge}>
          <Badge label={t(`membership.types.${member.type}`)} icon={BadgeCheck} tone="info" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  badge: { flexDirection: 'row', marginTop: spacing.sm },
});
