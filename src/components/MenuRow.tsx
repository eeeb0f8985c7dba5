import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A one-line row of a menu, inside a RowGroup. */
export function MenuRow({ icon, isDestructive = false, ...rowProps }: MenuRowProps): ReactNode {
  return (
    <ListRow
      titleColor={isDestructive ? 'danger' : 'primary'}
      leading={
        <View style={styles.icon}>
          <Icon icon={icon} color={isDestructive ? colors.text.danger : colors.text.brand} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { height: 26, justifyContent: 'center' },
});
