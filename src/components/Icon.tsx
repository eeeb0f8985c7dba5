import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import { createElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRightToLeft } from '@/i18n';
import { colors } from '@/theme';

const DIRECTIONAL_ICONS = new Set([ArrowLeft, ArrowRight, ChevronLeft, ChevronRight, LogOut]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
}

/** A decorative icon. Arrows and chevrons point the other way in Arabic. */
export function Icon({ icon, size = 20, color = colors.text.secondary }: IconProps): ReactNode {
  const isMirrored = isRightToLeft() && DIRECTIONAL_ICONS.has(icon);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      {createElement(icon, { size, color })}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
