import type { ProjectSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme';

import { LaunchCard } from './LaunchCard';

const MAX_CARD_WIDTH = 286;

export function LaunchRail({ launches }: { launches: ProjectSummary[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  // Part of the next card stays visible, to show that the rail scrolls.
  const cardWidth =
    launches.length > 1 ? Math.min(MAX_CARD_WIDTH, contentWidth - spacing.xl) : contentWidth;

  function openCatalog(): void {
    navigation.navigate('Tabs', {
      screen: 'Inventory',
      params: { segment: 'catalog', isHotLaunch: true },
    });
  }

  if (launches.length === 0) {
    return (
      <>
        <SectionHeader title={t('home.launches.title')} />
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Flame} tone="warning" />}
            title={t('home.launches.emptyTitle')}
            subtitle={t('home.launches.emptyMessage')}
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.launches.title')}
        action={{ label: t('common.seeAll'), onPress: openCatalog }}
      />
      <ScrollView
        horizontal
        aria-label={t('home.launches.title')}
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.md}
        decelerationRate="fast"
        style={styles.rail}
        contentContainerStyle={styles.railContent}
      >
        {launches.map((launch) => (
          <LaunchCard
            key={launch.id}
            launch={launch}
            width={cardWidth}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: launch.id })}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.lg },
  railContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
