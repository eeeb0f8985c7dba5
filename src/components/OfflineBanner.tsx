import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { globalStyles, spacing, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible aria-live="polite" style={[globalStyles.row, styles.banner]}>
      <Icon icon={WifiOff} size={16} color={tones.warning.text} />
      <AppText variant="caption" weight="medium" color="warning" style={globalStyles.fill}>
        {message ?? t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.fill,
  },
});
