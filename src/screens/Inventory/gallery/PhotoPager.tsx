import { type ReactNode, useCallback, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';

import { AppText } from '@/components/AppText';
import { isolateLeftToRight } from '@/lib/text';
import { colors, radius, spacing } from '@/theme';

import { nativeDirectionStyle } from '../nativeDirection';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 51 };

interface PhotoPagerProps {
  photos: string[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  /** The distance of the page counter from the bottom edge. */
  counterOffset: number;
  renderPhoto: (url: string, index: number) => ReactNode;
}

/** Window-wide pages that change with a swipe, and a counter. */
export function PhotoPager({
  photos,
  initialIndex = 0,
  isScrollEnabled = true,
  counterOffset,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);

  // Unlike the scroll offset, viewability does not depend on the layout direction.
  const updateVisibleIndex = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setVisibleIndex((current) => viewableItems[0]?.index ?? current);
  }, []);

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        scrollEnabled={isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={(url) => url}
        renderItem={({ item, index }) => <View style={{ width }}>{renderPhoto(item, index)}</View>}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        windowSize={3}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateVisibleIndex}
        style={nativeDirectionStyle}
      />
      {photos.length > 1 && (
        <View aria-hidden style={[styles.counter, { bottom: counterOffset }]}>
          <AppText variant="label" color="inverse">
            {isolateLeftToRight(`${visibleIndex + 1} / ${photos.length}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    end: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.overlay.strong,
    pointerEvents: 'none',
  },
});
