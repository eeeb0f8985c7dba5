import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  PanResponder,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, globalStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { ModalWindow } from './ModalWindow';
import { Footer } from './Screen';

const ENTER_OFFSET = 320;
const DISMISS_DISTANCE = 80;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  headerAction?: ReactNode;
  footer?: ReactNode;
}

function animateToOpenPosition(offset: Animated.Value): void {
  const easing = Easing.out(Easing.cubic);
  Animated.timing(offset, { toValue: 0, duration: 220, easing, useNativeDriver: true }).start();
}

/**
 * A modal sheet that is open while it is mounted, so its state starts afresh each time.
 *
 * The backdrop, Android back and a downward drag of the header call onClose.
 */
export function BottomSheet(sheetProps: BottomSheetProps): ReactNode {
  return (
    <ModalWindow onClose={sheetProps.onClose}>
      <SheetLayout {...sheetProps} />
    </ModalWindow>
  );
}

function SheetLayout({
  title,
  onClose,
  headerAction,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTER_OFFSET));

  useEffect(() => animateToOpenPosition(offset), [offset]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy }) => {
          animateToOpenPosition(offset);
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [offset, onClose],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.sheet, { transform: [{ translateY: offset }] }]}>
        <View style={styles.header} {...dragResponder.panHandlers}>
          <View style={styles.handle} />
          <View style={globalStyles.rowBetween}>
            <AppText role="heading" variant="headline" style={globalStyles.shrink}>
              {title}
            </AppText>
            {headerAction}
          </View>
        </View>
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </FormScrollView>
        {footer && <Footer bottomInset={insets.bottom}>{footer}</Footer>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.overlay.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background.surface,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border.strong,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
