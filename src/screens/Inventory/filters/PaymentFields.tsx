import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IntegerField } from '@/components/IntegerField';
import type { FilterControlProps } from '@/lib/unitFilterValues';
import { globalStyles, spacing } from '@/theme';

import { FilterSection } from './FilterSection';

interface PaymentFieldsProps extends FilterControlProps {
  autoFocus?: boolean;
}

export function PaymentFields({ filters, onChange, autoFocus }: PaymentFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterSection title={t('instalmentSearch.section')}>
      <View style={styles.fields}>
        <IntegerField
          autoFocus={autoFocus}
          label={t('instalmentSearch.downPayment')}
          placeholder={t('filters.noMaximum')}
          value={filters.downPaymentMax ?? null}
          onChange={(downPaymentMax) => onChange({ downPaymentMax })}
          style={globalStyles.fill}
        />
        <IntegerField
          label={t('instalmentSearch.monthlyInstalment')}
          placeholder={t('filters.noMaximum')}
          value={filters.monthlyInstalmentMax ?? null}
          onChange={(monthlyInstalmentMax) => onChange({ monthlyInstalmentMax })}
          style={globalStyles.fill}
        />
      </View>
      <AppText variant="caption" color="secondary">
        {t('instalmentSearch.hint')}
      </AppText>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
});
