import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { calculateRevealOffset } from '@/lib/scrolling';

/** Receives the view of a field that gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/** A ScrollView that keeps the focused field, with its label and error, clear of the keyboard. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...scrollViewProps
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealField = useCallback((field: View | null) => {
    fieldRef.current = field;
    if (!field || !contentRef.current || viewportRef.current.height === 0) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = calculateRevealOffset({ top, height }, viewportRef.current);
      if (offset !== viewportRef.current.top) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      // The keyboard shortens the viewport after the field has gained the focus.
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(fieldRef.current);
      }}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
