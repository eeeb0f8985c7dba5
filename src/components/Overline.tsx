import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isRightToLeft } from '@/i18n';

import { AppText, type AppTextProps } from './AppText';

/** A small upper-case heading. Arabic has no capitals, and letter spacing would disconnect it. */
export function Overline({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      variant={isRightToLeft() ? 'caption' : 'label'}
      weight="bold"
      color="secondary"
      style={[!isRightToLeft() && styles.latin, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  latin: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
