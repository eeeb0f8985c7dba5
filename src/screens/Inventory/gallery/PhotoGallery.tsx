import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Photo } from '@/components/Photo';
import { spacing } from '@/theme';

import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

/** The height of the gallery's bottom strip that the first card covers. */
export const GALLERY_OVERLAP = spacing.xl;

export function PhotoGallery({ photos, height }: { photos: string[]; height: number }): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photos.length === 0) return <Photo url={null} style={{ height }} />;

  return (
    <>
      <PhotoPager
        photos={photos}
        counterOffset={GALLERY_OVERLAP + spacing.md}
        renderPhoto={(url, index) => (
          <Pressable
            role="button"
            aria-label={t('gallery.photo', { number: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo url={url} style={{ height }} />
          </Pressable>
        )}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
