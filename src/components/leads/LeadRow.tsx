import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { ContactIconButtons } from '@/components/ContactButtons';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { translateErrorCode } from '@/lib/errors';
import type { ListedLead } from '@/lib/leads';
import { formatCompactNumber } from '@/lib/numbers';
import { formatPhone } from '@/lib/phone';
import { joinParts } from '@/lib/text';
import { globalStyles, spacing } from '@/theme';

import { LeadBadges } from './LeadBadges';

interface LeadRowProps {
  lead: ListedLead;
  onPress: () => void;
}

function formatSubtitle({ interest, phone, budgetEgp }: ListedLead): string {
  return joinParts([
    interest ?? formatPhone(phone),
    budgetEgp !== null && formatCompactNumber(budgetEgp),
  ]);
}

/** A row of a RowGroup or a grouped PagedList, with Call and WhatsApp at its end. */
export function LeadRow({ lead, onPress }: LeadRowProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const rejectionCode = lead.queueEntry?.rejectionCode;
  return (
    <View style={[globalStyles.row, styles.row]}>
      <Touchable onPress={onPress} style={styles.summary}>
        {!isNarrowWindow && <Avatar name={lead.name} />}
        <View style={globalStyles.fill}>
          <AppText variant="title" numberOfLines={2}>
            {lead.name}
          </AppText>
          {rejectionCode ? (
            <AppText variant="caption" color="danger">
              {translateErrorCode(rejectionCode, 'invalid_input')}
            </AppText>
          ) : (
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {formatSubtitle(lead)}
            </AppText>
          )}
          <LeadBadges lead={lead} />
        </View>
      </Touchable>
      <ContactIconButtons name={lead.name} phone={lead.phone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingVertical: spacing.md,
  },
});
