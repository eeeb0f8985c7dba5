import type { QuoteDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { OverflowMenu } from '@/components/OverflowMenu';
import { useToast } from '@/contexts/ToastContext';
import { useDeleteQuote } from '@/queries/quotes';

export function QuoteMenu({ quote, title }: { quote: QuoteDetail; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const deleteQuote = useDeleteQuote();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwnLead = quote.clientPhone !== null;

  function startDeal(): void {
    const { unitId, leadId, plan, unitChange } = quote;
    const salePriceEgp = unitChange === 'repriced' ? undefined : plan.totalEgp;
    navigation.navigate('StartDeal', { unitId, leadId, salePriceEgp });
  }

  function submitDeletion(): void {
    deleteQuote.mutate(quote.id, {
      onSuccess() {
        setIsConfirming(false);
        toast.showSuccess(t('quote.deleted'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <OverflowMenu
        title={title}
        actions={[
          isOwnLead &&
            quote.unitChange !== 'unavailable' && {
              label: t('startDeal.title'),
              icon: BriefcaseBusiness,
              onPress: startDeal,
            },
          {
            label: t('quote.openUnit'),
            icon: House,
            onPress: () => navigation.navigate('UnitDetail', { unitId: quote.unitId }),
          },
          isOwnLead && {
            label: t('quote.openLead'),
            icon: User,
            onPress: () => navigation.navigate('LeadDetail', { leadId: quote.leadId }),
          },
          {
            label: t('quote.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('quote.deleteTitle')}
          message={t('quote.deleteMessage')}
          confirmLabel={t('quote.delete')}
          isDestructive
          mutation={deleteQuote}
          onConfirm={submitDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
