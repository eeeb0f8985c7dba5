import { TextInput, type TextInputProps } from '@mantine/core';
import { format, isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

/** Repeats the date in words, because the browser's locale decides the order of day and month. */
export function DateField(props: TextInputProps): ReactElement {
  const date = parseISO(String(props.value));
  const description = isValid(date) && format(date, 'EEEE d MMMM yyyy');
  return <TextInput {...props} type="date" description={description} />;
}
