import type { CilSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { isolateDirection } from '@/lib/text';
import { radius, spacing, tones } from '@/theme';

import { getCilAppearance } from '../cilPresentation';

const PROTECTION_DAY_COUNT = 30;

export function CilStatusCard({ cil }: { cil: CilSummary }): ReactNode {
  const { t } = useTranslation();
  const appearance = getCilAppearance(cil);
  const { surface, border, text } = tones[appearance.tone];
  return (
    <Card style={[styles.card, { backgroundColor: surface, borderColor: border }]}>
      <IconTile {...appearance} size="large" />
      <AppText role="heading" variant="headline" align="center">
        {t(`cil.headline.${cil.status}`, { project: cil.project.name })}
      </AppText>
      <AppText color="onTint" align="center">
        {cil.status === 'rejected'
          ? isolateDirection(cil.rejectionReason ?? '')
          : t(`cil.description.${cil.status}`)}
      </AppText>
      {cil.daysLeft !== null && (
        <>
          <View style={[styles.track, { backgroundColor: border }]}>
            <View style={{ flex: cil.daysLeft, backgroundColor: text }} />
            <View style={{ flex: PROTECTION_DAY_COUNT - cil.daysLeft }} />
          </View>
          <AppText variant="title" style={{ color: text }}>
            {t('cil.daysLeft', { count: cil.daysLeft })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl, borderRadius: radius.hero },
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: spacing.sm,
    marginTop: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});
