import type { DealDetail } from '@moftah/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IntegerField } from '@/components/IntegerField';
import { ErrorNotice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useChangeSalePrice } from '@/queries/deals';
import { useSalePricePreview } from '@/queries/payoutPreviews';

import { PayoutPreview } from './PayoutPreview';

interface SalePriceSheetProps {
  deal: DealDetail;
  onClose: () => void;
}

export function SalePriceSheet({ deal, onClose }: SalePriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [priceEgp, setPriceEgp] = useState<number | null>(deal.salePriceEgp);
  const previewQuery = useSalePricePreview(deal.id, useDebouncedValue(priceEgp));
  const changeSalePrice = useChangeSalePrice(deal.id);

  function savePrice(): void {
    if (priceEgp === null) return;
    changeSalePrice.mutate(priceEgp, {
      onSuccess() {
        onClose();
        toast.showSuccess(t('salePrice.saved'));
      },
    });
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      isDisabled={priceEgp === null || priceEgp === deal.salePriceEgp}
      isLoading={changeSalePrice.isPending}
      onPress={savePrice}
    />
  );

  return (
    <BottomSheet title={t('salePrice.correct')} onClose={onClose} footer={saveButton}>
      <IntegerField
        label={t('salePrice.field')}
        hint={t('salePrice.hint')}
        error={priceEgp === null ? t('salePrice.required') : undefined}
        returnKeyType="done"
        value={priceEgp}
        onChange={(value) => setPriceEgp(value || null)}
      />
      <ErrorNotice error={changeSalePrice.error} />
      {priceEgp !== null && <PayoutPreview query={previewQuery} />}
    </BottomSheet>
  );
}
