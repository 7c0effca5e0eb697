import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];

const IMPORT_BANS = {
  barrels: {
    regex: '^(@fortawesome/free-solid-svg-icons|date-fns|date-fns/locale)$',
    message: 'Import by path. The barrels add 1,011 kB (icons) and 334 kB (date-fns) of bytecode.',
  },
  tooling: {
    regex: '(^|/)(dev|test|e2e)/|^(sql\\.js|react-native-web|react-dom)',
    message: 'Release code must not import development or test code.',
  },
  deviceAdapters: {
    regex: '(^|/)device/',
    message: 'Only index.js imports src/device. Use the services object.',
  },
  serviceLibraries: {
    group: [
      '@dr.pogodin/react-native-fs',
      '@notifee/react-native',
      '@op-engineering/op-sqlite',
      '@react-native-community/*',
      '@react-native-documents/picker',
      'react-native-bootsplash',
      'react-native-haptic-feedback',
      'react-native-localize',
      'react-native-mmkv',
      'react-native-share',
    ],
    message: 'Only src/device imports this library. Use the services object.',
  },
  platformApis: {
    regex: '^react-native$',
    importNames: ['Alert', 'KeyboardAvoidingView', 'Linking', 'Share'],
    message: 'Use showDialog, Screen, services.linking or services.share.',
  },
  rawComponents: {
    regex: '^react-native$',
    importNames: ['Button', 'Modal', 'Text', 'TextInput', 'TouchableOpacity'],
    message: 'Use the primitive in src/components.',
  },
  impureModules: {
    regex: '^(react|@react|i18next|\\.\\./(?!constants/))',
    message: 'src/domain imports only itself, constants and pure libraries.',
  },
};

const restrictImports = (files, allowedBanNames) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: Object.entries(IMPORT_BANS)
          .filter(([name]) => !allowedBanNames.includes(name))
          .map(([, pattern]) => pattern),
      },
    ],
  },
});

// Host globals that React Native provides. no-undef rejects the rest, such as structuredClone,
// TextDecoder and the DOM.
const PHONE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'fetch',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'TextEncoder',
  ].map(name => [name, 'readonly']),
);

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map(entry => ({ ...entry, message: 'Hermes does not implement it.' }));

export default [
  { ignores: ['android/', 'build/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: [...TEST_FILES, '**/*.json'],
    languageOptions: { globals: PHONE_GLOBALS },
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'src has no browser branch.' },
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'maxLength truncates pastes. Pass limit to TextField.',
        },
        {
          selector: 'Property[key.name=/^font(Weight|Style)$/]',
          message: 'Android falls back to the system font. Pass weight to AppText.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.web.{js,jsx}'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: 'src has no .web files.' }],
    },
  },
  restrictImports(['src/**/*.{js,jsx}'], ['impureModules']),
  restrictImports(['src/domain/**/*.js'], []),
  restrictImports(['index.js'], ['impureModules', 'deviceAdapters']),
  restrictImports(
    ['src/components/{AppText,AppTextInput,BottomSheet}.jsx'],
    ['impureModules', 'rawComponents'],
  ),
  restrictImports(
    ['src/device/**/*.{js,jsx}'],
    ['impureModules', 'serviceLibraries', 'platformApis'],
  ),
  {
    files: ['*.config.{js,mjs}', '{benchmark,e2e,scripts,test}/**/*.{js,jsx,mjs}', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{benchmark,dev,e2e}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.browser },
  },
  { files: [...TEST_FILES, 'test/**/*.{js,jsx}'], ...jest.configs['flat/recommended'] },
];
