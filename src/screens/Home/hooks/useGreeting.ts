import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useMember } from '@/contexts/SessionContext';
import { formatInCairo } from '@/lib/dates';

import { useCurrentTime } from './useCurrentTime';

// The avatar, the two buttons and the spacing of TabHeader.
const HEADER_CONTROLS_WIDTH = 180;
const AVERAGE_CHARACTER_WIDTH = 9.5;

function getDayPeriod(time: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = Number(formatInCairo(time, 'H'));
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Returns the greeting for the time of day, or a short one where that would be truncated. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [name] = useMember().fullName.split(/\s/);
  const greeting = t(`home.greeting.${getDayPeriod(useCurrentTime())}`, { name });
  const greetingWidth = greeting.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  return greetingWidth <= width - HEADER_CONTROLS_WIDTH
    ? greeting
    : t('home.greeting.short', { name });
}
