import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Directories of src/, top layer first. A layer imports only from itself and those after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'stores', 'theme', 'i18n'],
  ['services'],
  ['protocol', 'database', 'api'],
  ['domain', 'platform'],
];
const FIRST_LAYER_WITHOUT_REACT = 2;

const DEVELOPMENT_CODE = {
  regex: '^@(dev|test)/',
  message: 'src/ must work without dev/ and test/.',
};
const PARENT_DIRECTORIES = { regex: '^\\.\\./', message: 'Use @/, so that layer rules apply.' };
const NATIVE_ADAPTERS = {
  regex: '(^@/platform|^\\.)/native/',
  message: 'Only entry points import native adapters.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-zip-archive',
  ],
  message: 'Use the interface in src/platform/; only src/platform/native/ imports this library.',
};
const REACT = {
  regex: '^(react$|react-|@react-|@tanstack/react-|zustand$)',
  message: 'Services and the layers below them do not import React or React Native.',
};

const HERMES_MESSAGE = 'Hermes lacks this API, although Node and browsers have it.';
const GLOBALS_MISSING_IN_HERMES = [
  'TextDecoder',
  'crypto',
  'structuredClone',
  'Buffer',
  'document',
  'window',
  'localStorage',
];
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'formatToParts', 'formatRange', 'toBase64', 'throwIfAborted'].map(property => ({
    property,
  })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    property => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
];

function restrictImports(files, patterns) {
  const options = {
    patterns: [DEVELOPMENT_CODE, PARENT_DIRECTORIES, ...patterns],
    paths: [
      { name: 'react-native', importNames: ['Alert'], message: 'Use useOverlay().' },
      { name: 'date-fns', message: 'Import by subpath: Metro does not remove unused exports.' },
    ],
  };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

function restrictLayer(directories, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex)
    .flat()
    .map(directory => ({ regex: `^@/${directory}/`, message: `${directory} is a higher layer.` }));
  const navigation = { regex: '^@/navigation/', message: 'navigation is a higher layer.' };
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [
      NATIVE_ADAPTERS,
      NATIVE_LIBRARIES,
      ...upperLayers,
      ...(layerIndex >= FIRST_LAYER_WITHOUT_REACT ? [REACT, navigation] : []),
    ],
  );
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', '.output', 'coverage', '**/*.generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort, 'react-hooks': reactHooks },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@(dev|test)?/'], ['^\\.']] },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="URL"][arguments.length=2]',
          message: "React Native's URL class rejects some valid bases and only concatenates.",
        },
      ],
    },
  },
  restrictImports(['src/**'], [NATIVE_ADAPTERS, NATIVE_LIBRARIES]),
  LAYERS.map(restrictLayer),
  restrictImports(
    ['src/platform/native/**'],
    [{ regex: '^@/(?!platform/|domain/)', message: 'Adapters import only platform and domain.' }],
  ),
);
