import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { HiddenFromClient } from '@/components/clientMode/HiddenFromClient';
import { IconTile } from '@/components/IconTile';
import { globalStyles, spacing, tones } from '@/theme';

interface CommissionCardProps {
  title: string;
  caption: string;
  value: string;
}

/** What the member earns on a unit or in a project. */
export function CommissionCard({ title, caption, value }: CommissionCardProps): ReactNode {
  return (
    <HiddenFromClient>
      <Card style={styles.card}>
        <IconTile icon={Wallet} tone="success" />
        <View accessible style={styles.content}>
          <View style={globalStyles.shrink}>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" color="onTint">
              {caption}
            </AppText>
          </View>
          <AppText variant="section" color="success">
            {value}
          </AppText>
        </View>
      </Card>
    </HiddenFromClient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderColor: tones.success.border,
    backgroundColor: tones.success.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
