/** Schemas of the fields that Apply, Profile and the password forms share. */
import * as z from 'zod/mini';

import { phoneSchema } from './forms';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const egyptianMobileSchema = z.pipe(
  phoneSchema,
  z.string().check(z.regex(/^\+201\d{9}$/, 'not_egyptian_mobile')),
);

export const passwordSchema = z
  .string()
  .check(z.minLength(1, 'missing'), z.maxLength(MAX_PASSWORD_LENGTH, 'string_too_long'));

export const newPasswordSchema = passwordSchema.check(
  z.minLength(MIN_PASSWORD_LENGTH, 'password_too_short'),
);
