import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/lib/errors';
import { radius, spacing, type Tone, tones } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** An inline message. children holds its actions. */
export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps): ReactNode {
  const { surface, border, text } = tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View style={[styles.notice, { backgroundColor: surface, borderColor: border }]}>
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={text} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite">
          {Boolean(title) && (
            <AppText variant="title" style={{ color: text }}>
              {title}
            </AppText>
          )}
          <AppText style={{ color: text }}>{message}</AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

/** The translated message of a failed request, or nothing if error is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: { flex: 1, gap: spacing.sm },
});
