import type { MemberReference, MemberShare } from '@moftah/api-client';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/contexts/SessionContext';
import { formatEgp, formatPercent } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { colors, globalStyles, radius, sizes, spacing } from '@/theme';

interface SplitBreakdownProps {
  splits: MemberShare[];
  onEditShare?: (partner: MemberReference) => void;
}

export function SplitBreakdown({ splits, onEditShare }: SplitBreakdownProps): ReactNode {
  const { id: memberId } = useMember();
  const partnerIds = splits.map(({ member }) => member.id).filter((id) => id !== memberId);

  function getColor({ id }: MemberReference): string | undefined {
    if (id === memberId) return colors.accent.success;
    return colors.partners[partnerIds.indexOf(id) % colors.partners.length];
  }

  return (
    <View>
      <View style={styles.bar}>
        {splits.map(({ member, sharePct }) => (
          <View
            key={member.id}
            style={[styles.segment, { flex: sharePct, backgroundColor: getColor(member) }]}
          />
        ))}
      </View>
      {splits.map((split) => (
        <ShareRow
          key={split.member.id}
          split={split}
          color={getColor(split.member)}
          isOwn={split.member.id === memberId}
          onPress={onEditShare && !split.isOwner ? () => onEditShare(split.member) : undefined}
        />
      ))}
    </View>
  );
}

interface ShareRowProps {
  split: MemberShare;
  color: string | undefined;
  isOwn: boolean;
  onPress?: () => void;
}

function ShareRow({ split, color, isOwn, onPress }: ShareRowProps): ReactNode {
  const { t } = useTranslation();
  const name = isOwn ? t('dealSplit.you') : split.member.fullName;
  const label = joinParts([name, formatPercent(split.sharePct)]);
  const amount = formatEgp(split.amountEgp);
  const accessibleName = `${label}: ${amount}`;
  const content = (
    <>
      <View style={[styles.segment, styles.dot, { backgroundColor: color }]} />
      <View style={[globalStyles.row, globalStyles.fill]}>
        <AppText color="secondary" style={globalStyles.shrink}>
          {label}
        </AppText>
        {onPress && <Icon icon={Pencil} size={14} color={colors.text.brand} />}
      </View>
      <AppText weight="semibold">{amount}</AppText>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibleName}
      accessibilityHint={t('dealSplit.editHint')}
      onPress={onPress}
      style={[globalStyles.row, styles.editableRow]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleName} style={[globalStyles.row, styles.row]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, paddingTop: spacing.xs },
  segment: { height: 8, borderRadius: radius.full },
  dot: { width: 8 },
  row: { paddingTop: spacing.sm },
  editableRow: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
