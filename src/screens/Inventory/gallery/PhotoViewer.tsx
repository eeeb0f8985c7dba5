import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { ModalWindow } from '@/components/ModalWindow';
import { resolveMediaUrl } from '@/lib/mediaUrl';
import { colors, spacing } from '@/theme';

import { PhotoPager } from './PhotoPager';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  photos: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen while it is mounted. ScrollView zooms on iOS only. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return (
    <ModalWindow onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <PhotoPager
          photos={photos}
          initialIndex={initialIndex}
          counterOffset={insets.bottom + spacing.lg}
          renderPhoto={(url, index) => (
            <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} alwaysBounceVertical={false}>
              <Image
                accessible
                role="img"
                accessibilityLabel={t('gallery.photo', { number: index + 1, total: photos.length })}
                source={resolveMediaUrl(url)}
                contentFit="contain"
                style={{ width, height }}
              />
            </ScrollView>
          )}
        />
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton icon={X} label={t('common.close')} variant="translucent" onPress={onClose} />
        </View>
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background.inverse },
  closeButton: { position: 'absolute', start: spacing.lg },
});
