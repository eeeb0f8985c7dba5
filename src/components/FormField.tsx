import type { ComponentType, ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { getFieldProps } from '@/lib/forms';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onBlur' | 'error' | 'ref'
> {
  form: { control: Control<Values, unknown, Output> };
  name: FieldPathByValue<Values, string>;
  /** A variant of TextField, such as EmailField. */
  component?: ComponentType<TextFieldProps>;
}

/** A text field that holds the value and the error of the field `name` of form. */
export function FormField<Values extends FieldValues, Output>({
  form,
  name,
  component: Field = TextField,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactNode {
  const controller = useController({ control: form.control, name });
  return <Field {...getFieldProps(controller)} {...fieldProps} />;
}
