import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, globalStyles, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The title has one line, which larger text would truncate.
const MAX_TITLE_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[globalStyles.row, styles.bar]}>
        {leading}
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={globalStyles.fill}
        >
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.backButton}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        variant="plain"
        onPress={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border.default,
    backgroundColor: colors.background.surface,
  },
  bar: { minHeight: sizes.header, paddingHorizontal: spacing.lg },
  backButton: { marginStart: -spacing.md, marginEnd: -spacing.xs },
});
