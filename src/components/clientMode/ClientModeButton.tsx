import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useClientMode } from '@/contexts/ClientModeContext';
import { spacing } from '@/theme';

export function ClientModeButton(): ReactNode {
  const { t } = useTranslation();
  const { setClientMode } = useClientMode();
  return (
    <Button
      label={t('clientMode.title')}
      icon={Eye}
      variant="outline"
      size="compact"
      onPress={() => setClientMode(true)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%', paddingHorizontal: spacing.sm },
});
