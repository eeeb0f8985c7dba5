import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { toggleValue } from '@/lib/unitFilterValues';
import { colors } from '@/theme';

interface CheckboxListProps {
  options: { id: string; name: string }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function CheckboxList({ options, selectedIds, onChange }: CheckboxListProps): ReactNode {
  return (
    <RowGroup>
      {options.map(({ id, name }) => {
        const isChecked = selectedIds.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(toggleValue(selectedIds, id))}
          >
            <ListRow
              title={name}
              titleColor={isChecked ? 'brand' : 'primary'}
              trailing={
                <Icon
                  icon={isChecked ? SquareCheck : Square}
                  size={22}
                  color={isChecked ? colors.text.brand : colors.text.secondary}
                />
              }
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
