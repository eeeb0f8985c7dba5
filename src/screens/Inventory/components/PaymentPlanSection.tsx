import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';

/** children holds one row per plan. */
export function PaymentPlanSection({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('unitDetail.paymentPlans')} />
      {Children.count(children) > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Notice tone="neutral" message={t('unitDetail.noPlans')} />
      )}
    </>
  );
}
