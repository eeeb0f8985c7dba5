import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';

import { isRightToLeft } from '@/i18n';
import { insertNoBreakSpaces } from '@/lib/lineBreaks';
import { containsArabic, getWritingDirection } from '@/lib/text';
import {
  ARABIC_LINE_HEIGHT_RATIO,
  colors,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  type TextColor,
  type TextVariant,
  typography,
} from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  align?: 'start' | 'center' | 'end';
}

export function AppText({
  variant = 'body',
  color = 'primary',
  weight,
  align = 'start',
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { fontSize } = typography[variant];
  const text = typeof children === 'string' ? children : '';
  const isArabic = isRightToLeft() || containsArabic(text);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / fontSize)}
      style={[
        typography[variant],
        isArabic && { lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) },
        styles[align],
        { color: colors.text[color], writingDirection: getWritingDirection(text) },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    >
      {text ? insertNoBreakSpaces(text, PixelRatio.getFontScale()) : children}
    </Text>
  );
}

// In a right-to-left layout React Native mirrors the left and right alignment of Text.
const styles = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
