import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { colors, globalStyles, sizes, spacing } from '@/theme';

const FADE_DURATION_MS = 150;

interface OverlayHeaderProps {
  title: string;
  trailing: ReactNode;
  /** While false, only the buttons show over the photo. */
  isOpaque: boolean;
  hasPhoto: boolean;
}

export function OverlayHeader({
  title,
  trailing,
  isOpaque,
  hasPhoto,
}: OverlayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: isOpaque ? 1 : 0,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity, isOpaque]);

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {hasPhoto && isFocused && !isOpaque && <StatusBar style="light" />}
      {hasPhoto && (
        <LinearGradient
          colors={[colors.overlay.backdrop, colors.overlay.transparent]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, { opacity }]} />
      <View style={[globalStyles.row, styles.bar]}>
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
        <Animated.View style={[globalStyles.fill, { opacity }]}>
          <AppText role="heading" variant="header" numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border.default,
    backgroundColor: colors.background.surface,
  },
  bar: {
    minHeight: sizes.header,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
