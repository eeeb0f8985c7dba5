import type { DeveloperSummary, UnitSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FileText from 'lucide-react-native/icons/file-text';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Photo';
import { Touchable } from '@/components/Touchable';
import { MatchingPlanSummary } from '@/components/units/MatchingPlanSummary';
import { StaleBadge } from '@/components/units/StaleBadge';
import { UnitChangeBadges } from '@/components/units/UnitChangeBadges';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatEgp } from '@/lib/numbers';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { formatUnitLayout, isStale } from '@/lib/units';
import { colors, globalStyles, radius, sizes, spacing } from '@/theme';

const NARROW_THUMBNAIL_SIZE = 44;

interface MatchCardProps {
  leadId: string;
  unit: UnitSummary;
  developers: DeveloperSummary[];
}

export function MatchCard({ leadId, unit, developers }: MatchCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const developer = developers.find(({ id }) => id === unit.developerId);
  const selection = { leadId, unitId: unit.id, planId: unit.matchingPlan?.id };

  return (
    <Card style={styles.card}>
      <View style={globalStyles.row}>
        <Touchable onPress={() => navigation.navigate('UnitDetail', selection)} style={styles.unit}>
          <Thumbnail
            url={unit.thumbnailUrl}
            size={isNarrowWindow ? NARROW_THUMBNAIL_SIZE : undefined}
          />
          <View style={globalStyles.fill}>
            <AppText variant="title" numberOfLines={2}>
              {unit.projectName}
            </AppText>
            <AppText variant="caption" color="secondary">
              {joinParts([isolateLeftToRight(unit.code), unit.city])}
            </AppText>
            <AppText variant="caption">{formatUnitLayout(unit)}</AppText>
            <View style={globalStyles.rowWrap}>
              <AppText variant="title" weight="bold" color="brand">
                {formatEgp(unit.priceEgp)}
              </AppText>
              {developer && isStale(developer) && <StaleBadge />}
            </View>
            <UnitChangeBadges unit={unit} />
          </View>
        </Touchable>
        <Touchable
          aria-label={t('leadMatches.quoteUnit', { code: unit.code })}
          onPress={() => navigation.navigate('CreateQuote', selection)}
          style={styles.quoteButton}
        >
          <Icon icon={FileText} size={18} color={colors.text.brand} />
          <AppText variant="label" color="brand">
            {t('leadMatches.quote')}
          </AppText>
        </Touchable>
      </View>
      {unit.matchingPlan && <MatchingPlanSummary plan={unit.matchingPlan} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  unit: { flex: 1, flexDirection: 'row', gap: spacing.md },
  quoteButton: {
    minWidth: sizes.button,
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primary.light,
  },
});
