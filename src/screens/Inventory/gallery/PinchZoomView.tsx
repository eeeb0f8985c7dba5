import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { applyTouchMove, type Point, type ZoomTransform } from './zoom';

interface PinchZoomViewProps extends PropsWithChildren {
  /** The width over the height of the photo that children fit into the window. */
  aspectRatio: number;
  /** Reports whether the touches belong to the photo, so that a surrounding pager must not scroll. */
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms window-sized children with a pinch, and pans them while they are zoomed. */
export function PinchZoomView({
  aspectRatio,
  onZoomChange,
  children,
}: PinchZoomViewProps): ReactNode {
  const viewport = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const transformRef = useRef<ZoomTransform>({ scale: 1, x: 0, y: 0 });
  const touchesRef = useRef<Point[]>([]);
  const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const photo = { width: photoWidth, height: photoWidth / aspectRatio };

  function isZoomed(): boolean {
    return transformRef.current.scale > 1;
  }

  function recordTouches({ nativeEvent }: GestureResponderEvent): void {
    touchesRef.current = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - viewport.width / 2,
      y: pageY - viewport.height / 2,
    }));
  }

  function addTouch(event: GestureResponderEvent): void {
    recordTouches(event);
    if (touchesRef.current.length > 1) onZoomChange(true);
  }

  function movePhoto(event: GestureResponderEvent): void {
    const previous = touchesRef.current;
    recordTouches(event);
    // A finger that was added or lifted moves the centroid, but must not move the photo.
    if (touchesRef.current.length !== previous.length) return;
    const move = { previous, current: touchesRef.current };
    transformRef.current = applyTouchMove(transformRef.current, move, { photo, viewport });
    scale.setValue(transformRef.current.scale);
    offset.setValue(transformRef.current);
  }

  function endGesture(): void {
    onZoomChange(isZoomed());
  }

  return (
    <View
      // A Modal takes a first touch that no child wants, and requests every further one.
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      // Returning true stops the native pager from intercepting the touches.
      onResponderGrant={isZoomed}
      onResponderStart={addTouch}
      onResponderMove={movePhoto}
      onResponderRelease={endGesture}
      onResponderTerminate={endGesture}
      style={styles.frame}
    >
      <Animated.View style={{ transform: [...offset.getTranslateTransform(), { scale }] }}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
