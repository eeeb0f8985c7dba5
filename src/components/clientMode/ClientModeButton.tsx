import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useClientMode } from '@/contexts/ClientModeContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme';

export function ClientModeButton(): ReactNode {
  const { t } = useTranslation();
  const { setClientMode } = useClientMode();
  const isNarrowWindow = useIsNarrowWindow();
  const action = { label: t('clientMode.title'), icon: Eye, onPress: () => setClientMode(true) };
  return isNarrowWindow ? (
    <IconButton {...action} variant="secondary" />
  ) : (
    <Button {...action} variant="secondary" size="compact" style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});
