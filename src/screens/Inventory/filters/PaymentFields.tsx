import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IntegerField } from '@/components/IntegerField';
import type { FilterControlProps } from '@/lib/unitFilterValues';

import { FieldPair } from './FieldPair';
import { FilterSection } from './FilterSection';

interface PaymentFieldsProps extends FilterControlProps {
  autoFocus?: boolean;
}

export function PaymentFields({ filters, onChange, autoFocus }: PaymentFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterSection title={t('instalmentSearch.section')}>
      <FieldPair
        first={
          <IntegerField
            autoFocus={autoFocus}
            label={t('instalmentSearch.downPayment')}
            placeholder={t('filters.noMaximum')}
            value={filters.downPaymentMax ?? null}
            onChange={(downPaymentMax) => onChange({ downPaymentMax })}
          />
        }
        second={
          <IntegerField
            label={t('instalmentSearch.monthlyInstalment')}
            placeholder={t('filters.noMaximum')}
            value={filters.monthlyInstalmentMax ?? null}
            onChange={(monthlyInstalmentMax) => onChange({ monthlyInstalmentMax })}
          />
        }
      />
      <AppText variant="caption" color="secondary">
        {t('instalmentSearch.hint')}
      </AppText>
    </FilterSection>
  );
}
