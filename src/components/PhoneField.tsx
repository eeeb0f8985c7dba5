import type { ReactNode } from 'react';

import { formatPhoneInput } from '@/lib/phone';

import { TextField, type TextFieldProps } from './TextField';

export function PhoneField({ value, onChange, ...fieldProps }: TextFieldProps): ReactNode {
  return (
    <TextField
      isLeftToRight
      keyboardType="phone-pad"
      placeholder="+20 1XX XXX XXXX"
      value={formatPhoneInput(value)}
      onChange={(text) => onChange(formatPhoneInput(text))}
      {...fieldProps}
    />
  );
}
