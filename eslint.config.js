const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SHARED_UI_IMPORTS = [
  'domain',
  'store',
  'ui',
  'components',
  'services/ports',
  'services/ServicesContext.ts',
  'navigation/routes.ts',
];

/** Maps each directory of `src` to the paths in `src` that it may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  storage: ['domain', 'services/ports'],
  store: ['domain', 'storage', 'services/ports'],
  ui: ['services/ServicesContext.ts'],
  components: SHARED_UI_IMPORTS,
  ...Object.fromEntries(
    readdirSync(path.join(__dirname, 'src/features')).map((name) => [`features/${name}`, SHARED_UI_IMPORTS]),
  ),
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [...new Set([directory, ...allowedPaths])].map((allowedPath) => `./${allowedPath}`),
}));

const unsupportedSyntax = [
  { selector: "MemberExpression[property.name='toSorted']", message: 'Hermes lacks toSorted.' },
  { selector: "MemberExpression[property.name='fromAsync']", message: 'Hermes lacks Array.fromAsync.' },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(Segmenter|PluralRules|RelativeTimeFormat|ListFormat)$/]",
    message: 'Hermes lacks this Intl constructor.',
  },
  { selector: "Identifier[name='Temporal']", message: 'Hermes lacks Temporal.' },
  { selector: "Identifier[name='__DEV__']", message: 'Development behavior belongs in dev/.' },
  { selector: 'CatchClause > BlockStatement[body.length=0]', message: 'Handle or log the error.' },
];

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Use a color token from src/ui/theme/colors.ts.',
};

const deviceModules = {
  regex: '^expo(-(?!font|splash-screen|status-bar).+)?$',
  message: 'Only src/services/adapters imports Expo device modules.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'test-results/**'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }],
        },
      ],
      'no-restricted-syntax': ['error', ...unsupportedSyntax, colorLiteral],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
            { name: '@expo/vector-icons', message: 'The package root bundles every icon font. Use Icon.' },
          ],
          patterns: [deviceModules],
        },
      ],
    },
  },
  { files: ['index.ts', 'src/services/adapters/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/ui/AppText.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceModules] }] },
  },
  {
    files: ['src/ui/theme/colors.ts', 'src/domain/palette.ts'],
    rules: { 'no-restricted-syntax': ['error', ...unsupportedSyntax] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod$|dayjs(/|$))', message: 'The domain imports only zod and dayjs.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take the random source as a parameter.' },
      ],
    },
  },
]);
