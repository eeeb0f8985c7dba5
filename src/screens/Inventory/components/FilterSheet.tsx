import { type ListUnitsParams, UnitType } from '@moftah/api-client';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { IntegerField } from '@/components/IntegerField';
import { Overline } from '@/components/Overline';
import { TextButton } from '@/components/TextButton';
import { globalStyles } from '@/theme';

const DELIVERY_YEARS = [0, 1, 2, 3, 4].map((offset) => new Date().getFullYear() + offset);

interface FilterSheetProps {
  filters: ListUnitsParams;
  onApply: (filters: ListUnitsParams) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes: ListUnitsParams): void => setDraft({ ...draft, ...changes });

  function applyDraft(): void {
    onApply(draft);
    onClose();
  }

  return (
    <BottomSheet
      title={t('filters.title')}
      onClose={onClose}
      headerAction={<TextButton label={t('filters.clearAll')} onPress={() => setDraft({})} />}
      footer={<Button label={t('filters.show')} onPress={applyDraft} />}
    >
      <View style={globalStyles.row}>
        <IntegerField
          label={t('filters.priceMin')}
          placeholder={t('filters.noMinimum')}
          value={draft.priceMin ?? null}
          onChange={(priceMin) => updateDraft({ priceMin })}
          style={globalStyles.fill}
        />
        <IntegerField
          label={t('filters.priceMax')}
          placeholder={t('filters.noMaximum')}
          value={draft.priceMax ?? null}
          onChange={(priceMax) => updateDraft({ priceMax })}
          style={globalStyles.fill}
        />
      </View>
      <Overline>{t('filters.delivery')}</Overline>
      <ChipRow>
        {DELIVERY_YEARS.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={draft.deliveryYear === year}
            onPress={() => updateDraft({ deliveryYear: draft.deliveryYear === year ? null : year })}
          />
        ))}
      </ChipRow>
      <Overline>{t('filters.type')}</Overline>
      <ChipRow>
        {Object.values(UnitType).map((type) => (
          <Chip
            key={type}
            label={t(`unit.type.${type}`)}
            isSelected={draft.type?.includes(type) ?? false}
            onPress={() => updateDraft({ type: draft.type?.includes(type) ? [] : [type] })}
          />
        ))}
      </ChipRow>
    </BottomSheet>
  );
}
