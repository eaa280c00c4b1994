import { createInstance } from 'i18next';

beforeAll(() => {
  // Hermes has neither of these.
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  jest.requireActual('./polyfills');
});

test.each([
  ['en', 1, 'one'],
  ['en', 2, 'other'],
  ['zh', 1, 'other'],
  ['zh-CN', 1, 'other'],
])('in %s, i18next gives the count %i the plural form "%s"', async (language, count, expected) => {
  const i18n = createInstance();
  const translation = { packs_one: 'one', packs_other: 'other' };
  await i18n.init({ lng: language, resources: { [language]: { translation } } });

  expect(i18n.t('packs' as never, { count })).toBe(expected);
});
