import type { DealDetail } from '@moftah/api-client';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OverflowMenu } from '@/components/OverflowMenu';

import { CancelDealSheet } from './CancelDealSheet';
import { SalePriceSheet } from './SalePriceSheet';

export function DealMenu({ title, deal }: { title: string; deal: DealDetail }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'salePrice' | 'cancel' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <OverflowMenu
        title={title}
        actions={[
          deal.actions.canEditPrice && {
            label: t('salePrice.correct'),
            icon: Pencil,
            onPress: () => setOpenSheet('salePrice'),
          },
          deal.actions.canCancel && {
            label: t('cancelDeal.action'),
            icon: CircleX,
            isDestructive: true,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}
      />
      {openSheet === 'salePrice' && <SalePriceSheet deal={deal} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelDealSheet dealId={deal.id} onClose={closeSheet} />}
    </>
  );
}
