import type { MemberReference } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { useMember } from '@/contexts/SessionContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatTimeAgo } from '@/lib/dates';
import { joinParts } from '@/lib/text';
import { globalStyles } from '@/theme';

interface MemberLineProps {
  member: MemberReference;
  timestamp?: string;
  trailing?: ReactNode;
}

export function MemberLine({ member, timestamp, trailing }: MemberLineProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const isViewer = useMember().id === member.id;
  return (
    <View style={[globalStyles.rowWrap, styles.line]}>
      {!(isNarrowWindow && trailing) && <Avatar name={member.fullName} size="small" />}
      <View style={styles.names}>
        <AppText variant="caption" weight="semibold" numberOfLines={2}>
          {isViewer ? t('dealSplit.you') : member.fullName}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={3}>
          {joinParts([
            !isViewer && (member.firmName ?? t(`offer.memberType.${member.type}`)),
            timestamp && formatTimeAgo(timestamp),
          ])}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end' },
  names: { flexGrow: 1, flexBasis: 100 },
});
