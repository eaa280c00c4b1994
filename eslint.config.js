const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The directories of src/, top to bottom. A directory imports only from those below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'state',
  'security',
  'lib/sync',
  'lib/api',
  'lib/documents',
  'device',
  'domain',
  'theme',
  'locales',
  'config',
  'generated',
];

const layerRules = LAYERS.map((layer, index) => ({
  files: [`src/${layer}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: ['@/App', ...LAYERS.slice(0, index).map((upperLayer) => `@/${upperLayer}`)],
            message: `src/${layer} may import only from the layers below it.`,
          },
          { group: ['../../*'], message: 'Import other directories through the @/ alias.' },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/generated', 'android', 'ios', 'dev/data']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports these, and the rules would parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal',
          message: 'A string outside <Text> is an error on a device, although a browser shows it.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Object', property: 'groupBy' },
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'supportedValuesOf',
          ].map((property) => ({ object: 'Intl', property })),
        ].map((api) => ({ ...api, message: 'Hermes lacks it. See docs/building.md.' })),
      ],
    },
  },
  ...layerRules,
]);
