import type { MemberReference, PayoutCalculation } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Overline } from '@/components/Overline';
import { useMember } from '@/contexts/SessionContext';
import { formatEgp, formatPercent } from '@/lib/numbers';
import { globalStyles } from '@/theme';

import { SplitBreakdown } from './SplitBreakdown';

interface PayoutCardProps {
  calculation: PayoutCalculation;
  isVoided?: boolean;
  headerAction?: ReactNode;
  onEditShare?: (partner: MemberReference) => void;
}

/** The member's share, and the calculation that leads to it line by line. */
export function PayoutCard({
  calculation: { salePriceEgp, commissionRate, payoutEgp, splits },
  isVoided = false,
  headerAction,
  onEditShare,
}: PayoutCardProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const ownSplit = splits.find((split) => split.member.id === member.id);

  return (
    <Card>
      <View>
        <View style={globalStyles.rowBetween}>
          <Overline role="heading">
            {isVoided ? t('deal.voidedShare') : t('deal.yourShare')}
          </Overline>
          {headerAction}
        </View>
        <AppText
          variant="amount"
          color={isVoided ? 'secondary' : 'success'}
          style={isVoided && styles.voided}
        >
          {ownSplit && formatEgp(ownSplit.amountEgp)}
        </AppText>
      </View>
      <DetailRow label={t('deal.salePrice')} value={formatEgp(salePriceEgp)} />
      <DetailRow label={t('deal.commissionRate')} value={`× ${formatPercent(commissionRate)}`} />
      <DetailRow label={t('deal.payoutBeforeTax')} value={formatEgp(payoutEgp)} />
      {splits.length > 1 && <SplitBreakdown splits={splits} onEditShare={onEditShare} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
