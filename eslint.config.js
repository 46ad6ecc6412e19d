const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const typescript = require('typescript-eslint');

const TESTS = ['test/**', 'bench/phone/**', '**/*.test.{ts,tsx}'];
const PHONE = ['index.ts', 'App.tsx', 'src/**'];

/** Refuses a relative import that climbs into one of these top-level folders. */
function folders(...names) {
  return {
    regex: `^(\\.\\./)+(${names.join('|')})/|^\\./(dev|test|bench)/`,
    message: 'Imports point one way: dev, test, bench → src, functions, web → domain.',
  };
}

const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const outsidePhone = folders(...TOOLING, 'functions', 'web');
const firebaseSdk = { regex: '^@?firebase', message: 'Only src/api talks to Firebase.' };
const deviceFolder = {
  regex: '^\\.\\.?/(.*/)?device/',
  message: 'Only an entry point imports src/device; screens get it through their services.',
};
const platforms = {
  regex: '^(node:|@?firebase|react|expo)',
  message: 'domain runs on the phone, in the browser and on the server alike.',
};

function restrictImports(files, ...patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Lowest first. A folder of the server imports only from the rows above its own. */
const SERVER_LAYERS = [
  ['conversations', 'signIn'],
  ['media', 'outcomes', 'push', 'reactivation', 'stats'],
  ['agent', 'whatsapp'],
  ['admin', 'delivery'],
  ['actions', 'sweep', 'webchat', 'webhook'],
];

const serverZones = SERVER_LAYERS.flatMap((layer, index) =>
  layer.map((folder) => ({
    target: `functions/src/${folder}`,
    from: SERVER_LAYERS.slice(index)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `functions/src/${other}`),
    message: 'See SERVER_LAYERS in eslint.config.js.',
  })),
);

const missingOnHermes = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'tz' },
].map((api) => ({ ...api, message: "Hermes, the phone's engine, lacks this or gets it wrong." }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/functions/lib/', 'ios/', 'android/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.node.json', './tsconfig.json', './tsconfig.browser.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['domain/**'], folders(...TOOLING, 'src', 'functions', 'web'), platforms),
  restrictImports(['functions/**'], folders(...TOOLING, 'src', 'web')),
  {
    files: ['functions/src/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: serverZones }] },
  },
  restrictImports(['web/**'], folders(...TOOLING, 'src', 'functions')),
  restrictImports(PHONE, outsidePhone, firebaseSdk, deviceFolder),
  restrictImports(['src/api/**'], outsidePhone, deviceFolder),
  restrictImports(['index.ts'], outsidePhone, firebaseSdk),
  {
    files: [...PHONE, 'domain/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
  prettier,
]);
