import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {action && <Button size="compact" style={styles.action} {...action} />}
    </Card>
  );
}

export function NoSearchResults({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.clearFilters'), variant: 'outline', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  action: { marginTop: spacing.xs },
});
