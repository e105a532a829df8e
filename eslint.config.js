const fs = require('node:fs');
const path = require('node:path');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['tests/**', '**/*.test.{ts,tsx}'];

/** Each may import only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'modules'];
const APP_CODE = ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const PURE_CORE = ['lib/money', 'lib/calendar', 'lib/totals', 'lib/theme'];

/** The one folder that may import each of these libraries. */
const OWNERS = {
  '@react-native-async-storage/async-storage': 'lib/storage',
  'expo-secure-store': 'lib/secrets',
  axios: 'lib/http',
  'expo-network': 'lib/network',
};

/** Metro bundles the whole of a barrel: these three would add 3 MB. */
const BARRELS = {
  'lucide-react-native': 'lucide-react-native/icons/house',
  'lucide-react-native/icons': 'lucide-react-native/icons/house',
  'date-fns': 'date-fns/addDays',
  'date-fns/locale': 'date-fns/locale/en-GB',
  'react-native-gifted-charts': 'react-native-gifted-charts/dist/LineChart',
};

/** Keeps each subfolder from importing its siblings, other than the shared ones. */
function keepApart(parent, shared) {
  const folders = fs
    .readdirSync(path.join(__dirname, parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  return folders.map((folder) => ({
    target: `${parent}/${folder}`,
    from: folders
      .filter((other) => other !== folder && !shared.includes(other))
      .map((other) => `${parent}/${other}`),
    message: `Folders in ${parent} share code only through ${shared.join(' and ')}.`,
  }));
}

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'scripts', 'tests'],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  ...keepApart('components', ['ui', 'layout']),
  ...keepApart('lib/sources', ['kit', 'google']),
  {
    target: PURE_CORE,
    from: [...Object.values(OWNERS), 'lib/runtime', 'lib/sync', 'modules'],
    message: 'The pure core uses no storage or network.',
  },
].filter((zone) => zone.from.length > 0);

function restrictImports({ folder, patterns = [] } = {}) {
  const barrels = Object.entries(BARRELS).map(([name, example]) => ({
    name,
    allowTypeImports: true,
    message: `Import the one file, such as ${example}.`,
  }));
  const owned = Object.entries(OWNERS)
    .filter(([, owner]) => owner !== folder)
    .map(([name, owner]) => ({ regex: `^${name}(/|$)`, message: `Only ${owner} may use it.` }));
  return ['error', { paths: barrels, patterns: [...owned, ...patterns] }];
}

// Node and Chromium have all of these, so no test would show the failure on a phone.
const MISSING = 'Hermes, the engine on phones, lacks this.';
const HERMES_PROPERTIES = [
  ...Object.entries({
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Array: ['fromAsync'],
    Map: ['groupBy'],
    Math: ['sumPrecise'],
    Object: ['groupBy'],
    Uint8Array: ['fromBase64', 'fromHex'],
  }).flatMap(([object, names]) => names.map((property) => ({ object, property }))),
  ...['toSorted', 'formatToParts', 'formatRange', 'formatRangeToParts'].map((property) => ({
    property,
  })),
].map((entry) => ({ ...entry, message: MISSING }));

const HERMES_GLOBALS = ['Iterator', 'FinalizationRegistry'].map((name) => ({
  name,
  message: MISSING,
}));

const APP_SYNTAX = [
  {
    selector: 'Property[key.name=/^(notation|signDisplay)$/], Literal[value="narrowSymbol"]',
    message: 'Hermes on iOS silently ignores this Intl option.',
  },
  {
    selector: 'MemberExpression[property.name=/^toLocale(Date|Time)?String$/]',
    message: 'Hermes builds a slow new formatter for each call. Reuse one Intl formatter.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|find|some|every|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
  },
  ...[...Object.keys(BARRELS), ...Object.keys(OWNERS)].map((name) => ({
    selector: `ImportExpression[source.value="${name}"]`,
    message: 'Use a static import, which the import rules can check.',
  })),
];

const IMPURE = 'The pure core uses no React, platform, storage, network or clock. Pass it in.';
const IMPURE_IMPORTS = [
  '^(react|expo|nativewind|zustand|@tanstack/|@rn-primitives/|node:)',
  '^date-fns/.*(Now|Today|Tomorrow|Yesterday|isThis|isPast|isFuture)',
].map((regex) => ({ regex, allowTypeImports: true, message: IMPURE }));
const IMPURE_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'localStorage',
  'performance',
  'setInterval',
  'setTimeout',
].map((name) => ({ name, message: IMPURE }));
const CLOCK_SYNTAX = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.name="Date"]',
  message: IMPURE,
};

module.exports = defineConfig([
  globalIgnores(['dist/', '.expo/', 'ios/', 'android/', 'test-results/', 'expo-env.d.ts']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': restrictImports(),
    },
  },
  {
    ignores: ['app/**', 'plugins/**', '**/*.config.*', '**/*.d.ts'],
    rules: { 'import/no-default-export': 'error' },
  },
  {
    files: APP_CODE,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...APP_SYNTAX],
    },
  },
  // A later block replaces a rule's options, so these repeat what they add to.
  ...Object.values(OWNERS).map((folder) => ({
    files: [`${folder}/**/*.ts`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': restrictImports({ folder }) },
  })),
  {
    files: PURE_CORE.map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...HERMES_GLOBALS, ...IMPURE_GLOBALS],
      'no-restricted-imports': restrictImports({ patterns: IMPURE_IMPORTS }),
      'no-restricted-syntax': ['error', ...APP_SYNTAX, CLOCK_SYNTAX],
    },
  },
]);
