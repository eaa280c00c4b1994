import { ERROR_CODES } from '@/generated/rules';

import { getMessages } from './catalogs';
import { findErrorMessage } from './errorMessages';

function flattenMessages(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(language) {
  return flattenMessages(getMessages(language))
    .map(([key]) => key)
    .filter((key) => !key.endsWith('_one'))
    .sort();
}

test('Chinese has every key that English has', () => {
  expect(listKeys('zh')).toEqual(listKeys('en'));
});

test('every error code of the server has a message', () => {
  expect(ERROR_CODES.filter((code) => !findErrorMessage(code))).toEqual([]);
});
