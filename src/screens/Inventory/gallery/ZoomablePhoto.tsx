import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';

import { resolveMediaUrl } from '@/lib/mediaUrl';

import { PinchZoomView } from './PinchZoomView';
import { MAX_ZOOM_SCALE } from './zoom';

interface ZoomablePhotoProps {
  url: string;
  label: string;
  /** Not called on iOS, whose scroll views share a drag without help. */
  onZoomChange: (isZoomed: boolean) => void;
}

/** A photo that fills the window. Only the ScrollView of iOS zooms by itself. */
export function ZoomablePhoto({ url, label, onZoomChange }: ZoomablePhotoProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const image = (
    <Image
      accessible
      role="img"
      accessibilityLabel={label}
      source={resolveMediaUrl(url)}
      contentFit="contain"
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width, height }}
    />
  );

  return Platform.OS === 'ios' ? (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} alwaysBounceVertical={false}>
      {image}
    </ScrollView>
  ) : (
    <PinchZoomView aspectRatio={aspectRatio} onZoomChange={onZoomChange}>
      {image}
    </PinchZoomView>
  );
}
