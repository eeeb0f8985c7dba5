import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { isRightToLeft } from '@/i18n';
import { colors } from '@/theme';

const MIRRORED_ICONS = new Map<LucideIcon, LucideIcon>([
  [ArrowLeft, ArrowRight],
  [ArrowRight, ArrowLeft],
  [ChevronLeft, ChevronRight],
  [ChevronRight, ChevronLeft],
]);

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
}

/** A decorative icon. Arrows and chevrons point the other way in Arabic. */
export function Icon({ icon, size = 20, color = colors.text.secondary }: IconProps): ReactNode {
  const directionalIcon = (isRightToLeft() && MIRRORED_ICONS.get(icon)) || icon;
  return <View aria-hidden>{createElement(directionalIcon, { size, color })}</View>;
}
