import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { globalStyles } from '@/theme';

interface VisitHintProps {
  message: string;
  icon?: LucideIcon;
}

export function VisitHint({ message, icon = Info }: VisitHintProps): ReactNode {
  return (
    <View style={[globalStyles.row, globalStyles.shrink]}>
      <Icon icon={icon} size={16} />
      <AppText variant="caption" color="secondary" style={globalStyles.shrink}>
        {message}
      </AppText>
    </View>
  );
}
