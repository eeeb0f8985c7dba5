import type { NotificationSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { colors, globalStyles, radius, spacing } from '@/theme';

import { NotificationIcon } from './NotificationIcon';

interface NotificationRowProps {
  notification: NotificationSummary;
  time: string;
  onPress: (notification: NotificationSummary) => void;
}

export function NotificationRow({ notification, time, onPress }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const { kind, title, body } = notification;
  const isUnread = notification.readAt === null;
  const labelKey = isUnread ? 'notifications.unreadRowLabel' : 'notifications.rowLabel';
  // Without a record to open, this row is the only place that shows the text.
  const maxBodyLines = notification.refId === null ? undefined : 3;
  const isNarrowWindow = useIsNarrowWindow();
  const timeText = (
    <AppText variant="footnote" color={isUnread ? 'brand' : 'secondary'}>
      {time}
    </AppText>
  );

  return (
    <Touchable
      aria-label={t(labelKey, { title, body, time })}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <NotificationIcon kind={kind} />
      <View style={globalStyles.fill}>
        <View style={styles.titleLine}>
          <AppText
            variant="title"
            weight={isUnread ? 'semibold' : 'medium'}
            style={globalStyles.fill}
          >
            {title}
          </AppText>
          {!isNarrowWindow && timeText}
        </View>
        <View style={globalStyles.row}>
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={maxBodyLines}
            style={globalStyles.fill}
          >
            {body}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
        {isNarrowWindow && timeText}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.primary.default,
  },
});
