import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { ModalWindow } from '@/components/ModalWindow';
import { colors, radius, spacing } from '@/theme';

import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <ModalWindow onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <PhotoPager
          photos={photos}
          initialIndex={initialIndex}
          isScrollEnabled={!isZoomed}
          counterOffset={insets.bottom + spacing.lg}
          renderPhoto={(url, index) => (
            <ZoomablePhoto
              url={url}
              label={t('gallery.photo', { number: index + 1, total: photos.length })}
              onZoomChange={setIsZoomed}
            />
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
  // The backing keeps the button visible over a zoomed photo.
  closeButton: {
    position: 'absolute',
    start: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.overlay.strong,
  },
});
