import { buildWhatsAppUrl, formatPhoneInput, normalizePhone } from './phone';

const EGYPTIAN_SPELLINGS = [
  '01000000001',
  '0100-000-0001',
  '+20 0100 000 0001',
  '00201000000001',
  '201000000001',
  '1000000001',
  '٠١٠٠٠٠٠٠٠٠١',
  '\u202a+20 100 000 0001\u202c',
];

test.each(EGYPTIAN_SPELLINGS)('formatPhoneInput formats %j when pasted', (text) => {
  expect(formatPhoneInput(text)).toBe('+20 100 000 0001');
});

test.each(EGYPTIAN_SPELLINGS)('formatPhoneInput formats %j when typed', (text) => {
  const fieldValue = [...text].reduce((value, key) => formatPhoneInput(value + key), '');

  expect(fieldValue).toBe('+20 100 000 0001');
});

test('formatPhoneInput keeps a foreign country code', () => {
  expect(formatPhoneInput('+971501234567')).toBe('+971501234567');
});

test('formatPhoneInput keeps surplus digits, so that validation can reject them', () => {
  expect(formatPhoneInput('010000000012')).toBe('+2010000000012');
});

test('normalizePhone rejects an incomplete number', () => {
  expect(normalizePhone('015500')).toBeNull();
});

test('buildWhatsAppUrl encodes the text', () => {
  expect(buildWhatsAppUrl('+201000000001', '5% & 8Y')).toBe(
    'https://wa.me/201000000001?text=5%25%20%26%208Y',
  );
});
