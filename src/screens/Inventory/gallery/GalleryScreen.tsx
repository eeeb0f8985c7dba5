import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/Card';
import { ClientModeBar } from '@/components/clientMode/ClientModeBar';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryView';
import { Footer, Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { CardListSkeleton, SkeletonBlock } from '@/components/Skeleton';
import { useClientMode } from '@/contexts/ClientModeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, sizes, spacing } from '@/theme';

import { OverlayHeader } from './OverlayHeader';
import { GALLERY_OVERLAP, PhotoGallery } from './PhotoGallery';

const GALLERY_HEIGHT_RATIO = 0.3;

interface GalleryScreenProps<Data> {
  query: UseQueryResult<Data>;
  title: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * A detail screen whose photos extend under the status bar, with every state of its query.
 *
 * Client mode hides headerAction and footer.
 */
export function GalleryScreen<Data extends { photos: string[] }>({
  query,
  title,
  headerAction,
  footer,
  children,
}: GalleryScreenProps<Data>): ReactNode {
  const { isClientMode } = useClientMode();
  const insets = useSafeAreaInsets();
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_RATIO);
  const refreshProps = usePullToRefresh(query.refetch);
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);
  const hiddenScrollOffset = galleryHeight - sizes.header - GALLERY_OVERLAP;
  const photos = query.data?.photos ?? [];

  if (!query.data && !query.isLoading) {
    return (
      <>
        <Screen header={<ScreenHeader title={title} />}>
          <ScreenScrollView>
            <QueryFallback query={query} />
          </ScreenScrollView>
        </Screen>
        {isClientMode && <ClientModeBar />}
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <OverlayHeader
        title={title}
        trailing={!isClientMode && headerAction}
        isOpaque={isGalleryHidden}
        hasPhoto={photos.length > 0}
      />
      <ScrollView
        refreshControl={<RefreshControl progressViewOffset={insets.top} {...refreshProps} />}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsGalleryHidden(nativeEvent.contentOffset.y > hiddenScrollOffset)
        }
      >
        <PhotoGallery photos={photos} height={insets.top + galleryHeight} />
        <View style={styles.content}>{query.data ? children(query.data) : <DetailSkeleton />}</View>
      </ScrollView>
      <OfflineBanner />
      {isClientMode ? (
        <ClientModeBar />
      ) : (
        footer && <Footer bottomInset={insets.bottom}>{footer}</Footer>
      )}
    </View>
  );
}

function DetailSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <SkeletonBlock width="50%" />
        <SkeletonBlock width="65%" height={32} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={76} />
      </Card>
      <CardListSkeleton cardCount={3} imageSize={0} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background.screen },
  content: { gap: spacing.md, marginTop: -GALLERY_OVERLAP, padding: spacing.lg, paddingTop: 0 },
});
