import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { RadioCard } from './RadioCard';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet for choosing one value. It closes on selection. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {options.map((option) => (
        <RadioCard
          key={option.value}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
