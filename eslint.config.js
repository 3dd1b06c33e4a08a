const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A folder may import only from the folders after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'lib/store',
  'lib/device',
  'lib/storage',
  'lib/night',
  'lib/estimate',
  'lib/format',
  'lib/time',
  'lib/math',
  'constants',
  'types',
];
const SOURCE = ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const PURE = [
  'lib/{store,storage,night,estimate,format,time,math}/**',
  'constants/**',
  'types/**',
  'components/chart/geometry/**',
];

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'sendBeacon'];
const OFFLINE = 'The app never uses the network.';

const bannedEverywhere = [
  {
    selector: 'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes)$/]',
    message: 'Hermes keeps Date in the zone that the app started in. Use lib/time.',
  },
  { selector: `Identifier[name=/^(${NETWORK_APIS.join('|')})$/]`, message: OFFLINE },
  { selector: 'ImportSpecifier[imported.name=/^(Linking|Share)$/]', message: OFFLINE },
  { selector: 'Literal[value=/^(https?|wss?):/]', message: OFFLINE },
];
const bannedColours = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: 'Colours live in constants/theme.ts.',
  },
];
const bannedClocks = [
  "MemberExpression[object.name=/^(Date|performance)$/][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
].map((selector) => ({ selector, message: 'Pure code takes "now" as an argument.' }));

const wholeLibraries = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import the one module that you need, so that the rest is not bundled.',
}));

module.exports = defineConfig([
  expo,
  { ignores: ['dist/', 'build/', 'android/', 'ios/', '.expo/'] },
  {
    files: SOURCE,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, above) => ({
              target: layer,
              from: LAYERS.slice(0, above + 1),
            })),
            { target: 'components/ui', from: 'components', except: ['./ui'] },
            {
              target: 'components/ui',
              from: 'hooks',
              except: ['./useTheme.ts', './usePaint.ts', './useTapShield.ts'],
            },
            { target: 'components/ui', from: 'lib/store' },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: wholeLibraries }],
      'no-restricted-syntax': ['error', ...bannedEverywhere, ...bannedColours],
    },
  },
  {
    files: PURE,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: wholeLibraries, patterns: ['react', 'react-*', '@react-*', 'expo*', '@expo/*'] },
      ],
      'no-restricted-syntax': ['error', ...bannedEverywhere, ...bannedColours, ...bannedClocks],
    },
  },
  {
    files: ['constants/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...bannedEverywhere, ...bannedClocks] },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', '__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
