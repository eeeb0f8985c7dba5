import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';

interface FilterRowProps extends PropsWithChildren {
  title: string;
  value: string;
  onClear: () => void;
}

/** A row that shows a filter's value and opens its control, children, in a sheet. */
export function FilterRow({ title, value, onClear, children }: FilterRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow title={title} value={value} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          onClose={closeSheet}
          headerAction={<TextButton label={t('filters.clear')} onPress={onClear} />}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          {children}
        </BottomSheet>
      )}
    </>
  );
}
