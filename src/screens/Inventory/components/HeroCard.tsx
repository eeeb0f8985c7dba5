import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { isolateDirection } from '@/lib/text';
import { colors, globalStyles, radius, shadows, spacing } from '@/theme';

const MIN_WINDOW_WIDTH_PER_FACT = 88;

interface Fact {
  icon: LucideIcon;
  label: string;
  value: string | number | null;
}

/** The card that overlaps a gallery: children, then a tile for each fact whose value is known. */
export function HeroCard({ facts, children }: PropsWithChildren<{ facts: Fact[] }>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const knownFacts = facts.filter((fact) => fact.value !== null);
  const hasTwoColumns = width / knownFacts.length < MIN_WINDOW_WIDTH_PER_FACT * fontScale;
  const align = hasTwoColumns ? 'start' : 'center';

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>{children}</View>
      <View style={styles.facts}>
        {knownFacts.map(({ icon, label, value }) => (
          <View key={label} accessible style={[styles.fact, hasTwoColumns && styles.wideFact]}>
            <Icon icon={icon} size={18} color={colors.text.brand} />
            <View style={globalStyles.shrink}>
              <AppText weight="bold" align={align}>
                {isolateDirection(String(value))}
              </AppText>
              <AppText variant="footnote" color="secondary" align={align}>
                {label}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, ...shadows.raised },
  summary: { gap: spacing.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.background.screen,
  },
  wideFact: {
    minWidth: '45%',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
