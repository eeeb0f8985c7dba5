import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { formatWithMask } from 'react-native-mask-input';

import { convertToWesternDigits, isolateLeftToRight } from './text';

const EGYPT_PREFIX = '+20';
const NATIONAL_NUMBER_LENGTH = 10;
const NATIONAL_NUMBER_MASK = [...'### ### ####'].map((symbol) => (symbol === '#' ? /\d/ : symbol));

/** Rewrites typed or pasted text, complete or not, as `+` followed by digits. */
function convertToInternational(text: string): string {
  return convertToWesternDigits(text)
    .replace(/[^\d+]/g, '')
    .replace(/^.*\+/, '+') // A number pasted after an existing prefix replaces it.
    .replace(/^(\+20)?00/, '+')
    .replace(/^(\+200|0(?=\d)|(?=1))/, EGYPT_PREFIX)
    .replace(/^(?=[2-9])/, '+');
}

/** Formats the content of a phone field. It never drops a digit of the number. */
export function formatPhoneInput(text: string): string {
  const international = convertToInternational(text);
  const nationalNumber = international.slice(EGYPT_PREFIX.length);
  if (!international.startsWith(EGYPT_PREFIX) || nationalNumber.length > NATIONAL_NUMBER_LENGTH) {
    return international;
  }
  const { masked } = formatWithMask({ text: nationalNumber, mask: NATIONAL_NUMBER_MASK });
  return `${EGYPT_PREFIX} ${masked}`.trim();
}

/** Returns text in E.164, or null if it is not a valid phone number. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(convertToInternational(text));
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function formatPhone(phone: string): string {
  const formatted = phone.startsWith(EGYPT_PREFIX)
    ? formatPhoneInput(phone)
    : parsePhoneNumberFromString(phone)?.formatInternational();
  return isolateLeftToRight(formatted ?? phone);
}

/** Returns a link to the chat with an E.164 phone, or to WhatsApp's contact picker without one. */
export function buildWhatsAppUrl(phone: string | null, text?: string): string {
  const query = text ? `?text=${encodeURIComponent(text)}` : '';
  return `https://wa.me/${phone?.replace('+', '') ?? ''}${query}`;
}
