import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { convertToWesternDigits } from '@/lib/text';

/** A field for a one-time code, which keeps only the digits of typed or pasted text. */
export function CodeField({ onChange, ...fieldProps }: TextFieldProps): ReactNode {
  return (
    <TextField
      isLeftToRight
      keyboardType="number-pad"
      autoComplete="one-time-code"
      onChange={(text) => onChange(convertToWesternDigits(text).replace(/\D/g, ''))}
      {...fieldProps}
    />
  );
}
