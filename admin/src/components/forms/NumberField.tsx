import { Text, TextInput, type TextInputProps } from '@mantine/core';
import { type ReactElement, useState } from 'react';

import { formatNumber, parseNumber } from '../../lib/numbers';

/** Null is a blank field. A string is text that is no number, which the server refuses by field. */
export type NumberValue = number | string | null;

interface NumberFieldProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value?: NumberValue;
  onChange: (value: NumberValue) => void;
  unit?: string;
}

/** Unlike Mantine's NumberInput, accepts Arabic-Indic digits and never drops typed characters. */
export function NumberField({
  value,
  onChange,
  unit,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const readValue = (text: string): NumberValue =>
    text.trim() === '' ? null : (parseNumber(text) ?? text);
  const valueText = typeof value === 'number' ? formatNumber(value) : (value ?? '');

  return (
    <TextInput
      {...inputProps}
      dir="ltr"
      inputMode="decimal"
      autoComplete="off"
      rightSection={
        unit && (
          <Text size="xs" c="dimmed">
            {unit}
          </Text>
        )
      }
      rightSectionWidth={unit && `calc(${unit.length}ch + 1.25rem)`}
      value={readValue(typedText) === value ? typedText : valueText}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        onChange(readValue(currentTarget.value));
      }}
    />
  );
}
