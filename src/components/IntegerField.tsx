import { type ReactNode, useState } from 'react';

import { formatNumber, parseInteger } from '@/lib/numbers';
import { convertToWesternDigits } from '@/lib/text';

import { TextField, type TextFieldProps } from './TextField';

const MAX_VALUE = 100_000_000_000;
const DIGITS_ONLY_PATTERN = /^[\d,]*$/;

interface IntegerFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A field for an amount or a size, with thousands separators. It also reads "5.5M". */
export function IntegerField({
  value,
  onChange,
  onBlur,
  ...fieldProps
}: IntegerFieldProps): ReactNode {
  const [typedText, setTypedText] = useState('');
  // Reformatting would remove the point of "5.5M" before the rest is typed.
  const isShownAsTyped =
    !DIGITS_ONLY_PATTERN.test(convertToWesternDigits(typedText)) &&
    parseInteger(typedText) === value;
  const formattedValue = value === null ? '' : formatNumber(value);

  function handleChange(text: string): void {
    const parsedValue = parseInteger(text);
    if (parsedValue !== null && parsedValue > MAX_VALUE) return;
    setTypedText(text);
    onChange(parsedValue);
  }

  return (
    <TextField
      isLeftToRight
      keyboardType="number-pad"
      value={isShownAsTyped ? typedText : formattedValue}
      onChange={handleChange}
      onBlur={(event) => {
        setTypedText('');
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
