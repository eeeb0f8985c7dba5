import { UnitSort } from '@moftah/api-client';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionSheet } from '@/components/OptionSheet';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { formatUnitCount } from '@/lib/units';
import type { useUnits } from '@/queries/units';
import { globalStyles, spacing, typography } from '@/theme';

import { DeveloperSyncSheet } from './DeveloperSyncSheet';

interface UnitResultsBarProps {
  query: ReturnType<typeof useUnits>;
  sort: UnitSort;
  onChangeSort: (sort: UnitSort) => void;
}

export function UnitResultsBar({ query, sort, onChangeSort }: UnitResultsBarProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'developers' | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const firstPage = query.isPlaceholderData ? undefined : query.data?.pages[0];

  if (!firstPage && query.isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock width="45%" height={typography.caption.lineHeight} />
      </Skeleton>
    );
  }
  if (!firstPage?.totalCount) return null;

  return (
    <View style={[globalStyles.rowWrap, styles.bar]}>
      <View style={styles.counts}>
        <AppText variant="caption" weight="bold">
          {formatUnitCount(firstPage.totalCount)}
        </AppText>
        <AppText aria-hidden variant="caption" color="secondary">
          ·
        </AppText>
        <TextButton
          label={t('inventory.developerCount', { count: firstPage.developers.length })}
          onPress={() => setOpenSheet('developers')}
        />
      </View>
      <TextButton
        icon={ArrowUpDown}
        label={t(`inventory.sort.${sort}`)}
        onPress={() => setOpenSheet('sort')}
      />
      {openSheet === 'developers' && (
        <DeveloperSyncSheet developers={firstPage.developers} onClose={closeSheet} />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('inventory.sortTitle')}
          options={Object.values(UnitSort).map((value) => ({
            value,
            label: t(`inventory.sort.${value}`),
          }))}
          value={sort}
          onSelect={onChangeSort}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  counts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
