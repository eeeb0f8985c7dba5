import { getErrorCode } from '@moftah/api-client';

import { i18n } from '@/i18n';
import { en } from '@/i18n/en';

type TranslatedErrorCode = keyof typeof en.errors;

function hasTranslation(code: string): code is TranslatedErrorCode {
  return code in en.errors;
}

export function translateErrorCode(
  code: string,
  fallbackCode: TranslatedErrorCode = 'unknown_error',
): string {
  return i18n.t(`errors.${hasTranslation(code) ? code : fallbackCode}`);
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}
