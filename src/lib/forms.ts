/** Field schemas and react-hook-form adapters. A validation message is a key of `errors`. */
import { getFieldErrors } from '@moftah/api-client';
import type {
  ControllerFieldState,
  ControllerRenderProps,
  FieldValues,
  Path,
  UseFormReturn,
} from 'react-hook-form';
import * as z from 'zod/mini';

import { translateErrorCode } from './errors';
import { normalizePhone } from './phone';

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5_000;

export const optionalNameSchema = z
  .string()
  .check(z.trim(), z.maxLength(MAX_NAME_LENGTH, 'string_too_long'));
export const nameSchema = optionalNameSchema.check(z.minLength(1, 'missing'));

export const optionalLongTextSchema = z
  .string()
  .check(z.trim(), z.maxLength(MAX_TEXT_LENGTH, 'string_too_long'));
export const longTextSchema = optionalLongTextSchema.check(z.minLength(1, 'missing'));

export const emailSchema = z.pipe(nameSchema, z.email('invalid_email'));

/** Parses the content of a PhoneField to E.164. */
export const phoneSchema = z.pipe(
  z.pipe(nameSchema, z.transform(normalizePhone)),
  z.string('invalid_phone'),
);

/** Maps the argument of a Controller's `render` to the props of TextField and its variants. */
export function getFieldProps<Values extends FieldValues, Name extends Path<Values>>({
  field: { ref, value, onChange, onBlur },
  fieldState: { error },
}: {
  field: ControllerRenderProps<Values, Name>;
  fieldState: ControllerFieldState;
}): Pick<ControllerRenderProps<Values, Name>, 'ref' | 'value' | 'onChange' | 'onBlur'> & {
  error?: string;
} {
  const message = error && translateErrorCode(error.message ?? '', 'invalid_input');
  return { ref, value, onChange, onBlur, error: message };
}

/** Shows the `fieldErrors` of a 422 response at the form's fields of the same name. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  for (const { field, code } of getFieldErrors(error)) {
    if (field in form.getValues()) form.setError(field as Path<Values>, { message: code });
  }
}
