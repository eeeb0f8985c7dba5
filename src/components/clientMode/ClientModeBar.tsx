import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { useClientMode } from '@/contexts/ClientModeContext';
import { colors, globalStyles, spacing } from '@/theme';

/** Replaces the tab bar and the action bars. The client reads it, so it names nothing hidden. */
export function ClientModeBar(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { setClientMode } = useClientMode();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={[globalStyles.row, styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Icon icon={Eye} color={colors.accent.gold} />
      <AppText variant="title" color="inverse" style={globalStyles.fill}>
        {t('clientMode.isOn')}
      </AppText>
      <Button
        label={t('clientMode.exit')}
        variant="translucent"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('clientMode.exitTitle')}
          message={t('clientMode.exitMessage')}
          confirmLabel={t('clientMode.confirmExit')}
          dismissLabel={t('clientMode.stay')}
          onConfirm={() => setClientMode(false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.primary.pressed,
  },
});
