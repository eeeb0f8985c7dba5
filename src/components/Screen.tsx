import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, globalStyles, spacing } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  offlineMessage?: string;
}

export function Screen({ header, footer, offlineMessage, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      <View style={[globalStyles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

export function Footer({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset: number }>): ReactNode {
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
  );
}

interface ScreenScrollViewProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FormScrollView
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </FormScrollView>
  );
}

/** Search and filter controls that stay fixed above a PagedList. */
export function ListToolbar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background.screen },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border.default,
    backgroundColor: colors.background.surface,
  },
  scrollContent: { gap: spacing.md, padding: spacing.lg },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
