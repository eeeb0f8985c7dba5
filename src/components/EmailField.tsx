import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField(fieldProps: TextFieldProps): ReactNode {
  return (
    <TextField
      isLeftToRight
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
