import { readdirSync } from 'node:fs';

import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{\w+}}/g;
const FILE_FORMAT_PATTERN = /PDF|JPEG|PNG|WebP/g;

function listEntries(translations: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(translations: object) {
  return listEntries(translations).map(([key]) => key);
}

/** Omits plurals, because Arabic spells the counts 1 and 2 as words. */
function mapPlaceholders(translations: object) {
  const entries = listEntries(translations)
    .filter(([key]) => !PLURAL_SUFFIX.test(key))
    .map(([key, text]) => [key, text.match(PLACEHOLDER_PATTERN)?.sort()]);
  return Object.fromEntries(entries);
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

test('every Arabic text has the placeholders of its English text', () => {
  expect(mapPlaceholders(en)).toMatchObject(mapPlaceholders(ar));
});

test('Arabic has no Latin letters apart from file formats', () => {
  const untranslatedEntries = listEntries(ar).filter(([, text]) =>
    /[a-z]/i.test(text.replace(PLACEHOLDER_PATTERN, '').replace(FILE_FORMAT_PATTERN, '')),
  );

  expect(untranslatedEntries).toEqual([]);
});

test('no file overrides a section of another file', () => {
  const keys = readdirSync(`${__dirname}/en`)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => Object.keys(jest.requireActual(`./en/${fileName}`)));

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
