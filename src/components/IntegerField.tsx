import type { ReactNode } from 'react';

import { formatNumber, parseInteger } from '@/lib/numbers';

import { TextField, type TextFieldProps } from './TextField';

const MAX_VALUE = 100_000_000_000;

interface IntegerFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A field for an amount or a size, with thousands separators. */
export function IntegerField({ value, onChange, ...fieldProps }: IntegerFieldProps): ReactNode {
  function handleChange(text: string): void {
    const parsedValue = parseInteger(text);
    if (parsedValue === null || parsedValue <= MAX_VALUE) onChange(parsedValue);
  }

  return (
    <TextField
      isLeftToRight
      keyboardType="number-pad"
      value={value === null ? '' : formatNumber(value)}
      onChange={handleChange}
      {...fieldProps}
    />
  );
}
