import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Overlay } from '@/contexts/OverlayContext';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import type { NotificationPreview } from '@/lib/notifications';
import { colors, globalStyles, radius, shadows, spacing } from '@/theme';

import { NotificationIcon } from './NotificationIcon';

const DISPLAY_DURATION_MS = 6_000;
const ENTER_OFFSET = -160;

interface NotificationBannerProps {
  notification: NotificationPreview;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onDismiss,
}: NotificationBannerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const [translateY] = useState(() => new Animated.Value(ENTER_OFFSET));
  const { kind, title, body } = notification;
  const label = t('notifications.bannerLabel', { title, body });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    Animated.spring(translateY, { toValue: 0, bounciness: 4, useNativeDriver: true }).start();
    const timer = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label, translateY, onDismiss]);

  function openRecord(): void {
    openNotification(notification);
    onDismiss();
  }

  return (
    <Overlay>
      <Animated.View
        style={[styles.banner, { top: insets.top + spacing.xs, transform: [{ translateY }] }]}
      >
        <Touchable aria-label={label} onPress={openRecord} style={styles.content}>
          <NotificationIcon kind={kind} />
          <View style={globalStyles.fill}>
            <AppText variant="title" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          label={t('notifications.dismiss')}
          variant="plain"
          onPress={onDismiss}
        />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border.default,
    borderRadius: radius.hero,
    backgroundColor: colors.background.surface,
    ...shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
