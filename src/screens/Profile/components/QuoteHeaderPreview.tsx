import type { MemberProfile } from '@moftah/api-client';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { resolveMediaUrl } from '@/lib/mediaUrl';
import { formatPhone } from '@/lib/phone';
import { colors, globalStyles, radius, shadows, spacing } from '@/theme';

/** The member's logo and contact details, as they head a quote. */
export function QuoteHeaderPreview({ member }: { member: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.page}>
      <View style={styles.header}>
        {member.logoUrl ? (
          <Image
            accessible
            accessibilityLabel={t('firmLogo.current')}
            source={resolveMediaUrl(member.logoUrl)}
            contentFit="contain"
            style={styles.logo}
          />
        ) : (
          <View style={[styles.logo, styles.placeholder]}>
            <Icon icon={ImageIcon} size={24} color={colors.primary.default} />
            <AppText variant="footnote" color="brand" align="center">
              {t('firmLogo.none')}
            </AppText>
          </View>
        )}
        <View style={globalStyles.fill}>
          <AppText variant="section">{member.firmName ?? member.fullName}</AppText>
          {member.firmName !== null && <AppText color="secondary">{member.fullName}</AppText>}
          <AppText color="secondary">{formatPhone(member.phone)}</AppText>
        </View>
      </View>
      <AppText variant="title" color="brand">
        {t('firmLogo.previewTitle')}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('firmLogo.previewMessage')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xs, ...shadows.raised },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary.default,
  },
  logo: { width: 96, height: 96 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primary.tint,
  },
});
