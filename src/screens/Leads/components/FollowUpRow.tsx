import { isPast } from 'date-fns/isPast';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatDayAndTime } from '@/lib/dates';
import { colors, globalStyles, spacing } from '@/theme';

interface FollowUpRowProps {
  followUpAt: string | null;
  onPress: () => void;
}

export function FollowUpRow({ followUpAt, onPress }: FollowUpRowProps): ReactNode {
  const { t } = useTranslation();
  const isDue = followUpAt !== null && isPast(followUpAt);
  const color = isDue ? 'danger' : 'brand';
  const label = isDue ? t('followUp.due') : t('followUp.title');
  const value = followUpAt ? formatDayAndTime(followUpAt) : t('followUp.add');
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      hitSlop={spacing.md}
      onPress={onPress}
      style={globalStyles.rowBetween}
    >
      <AppText color="secondary">{label}</AppText>
      <View style={[globalStyles.row, globalStyles.shrink]}>
        <Icon icon={isDue ? CircleAlert : BellRing} size={16} color={colors.text[color]} />
        <AppText weight="semibold" color={color} style={globalStyles.shrink}>
          {value}
        </AppText>
      </View>
    </Touchable>
  );
}
