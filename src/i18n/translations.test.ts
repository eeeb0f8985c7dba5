import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(translations: object, prefix = ''): string[] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [`${prefix}${key}`] : listKeys(value, `${prefix}${key}.`),
  );
}

function listKeysWithoutPluralSuffix(translations: object) {
  return [...new Set(listKeys(translations).map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

test('Arabic and English have the same keys', () => {
  expect(listKeysWithoutPluralSuffix(ar)).toEqual(listKeysWithoutPluralSuffix(en));
});

test('every Arabic plural has all six forms', () => {
  const keys = listKeys(ar);
  const expectedKeys = keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) =>
      ['zero', 'one', 'two', 'few', 'many'].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
