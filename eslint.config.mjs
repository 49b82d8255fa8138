import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A layer imports only the layers listed after it.
const LAYERS = [
  'app',
  'screens',
  'components',
  'theme',
  'services',
  'stores',
  'audio',
  'database',
  'platform',
  'domain',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

function listRestrictedImports(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const statefulLayers = layer === 'components' ? ['services', 'stores', 'database'] : [];
  const directories = [...higherLayers, ...statefulLayers, 'dev', 'test', 'platform/native'];
  return [
    {
      regex: `^(\\.\\./)+(${directories.join('|')})/`,
      message: `src/${layer} must not import this directory.`,
    },
    {regex: '^date-fns$', message: 'Metro does not tree-shake: import from date-fns/<function>.'},
    !['database', 'platform'].includes(layer) && {
      regex: '^@nozbe/',
      message: 'WatermelonDB stays in src/database.',
    },
    layer === 'domain' && {regex: '^(@?react|mobx|rxjs|uuid)', message: 'src/domain is pure TypeScript.'},
  ].filter(Boolean);
}

export default defineConfig(
  {ignores: ['android', 'ios', 'build', 'screenshots', 'test-results', 'vendor']},
  js.configs.recommended,
  {files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.strict]},
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    plugins: {'import-sort': importSort},
    rules: {
      'import-sort/imports': 'error',
      'no-duplicate-imports': 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-hooks': reactHooks},
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': ['error', {additionalHooks: '^useQuery$'}],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'react-native': reactNative},
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
        'structuredClone',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
          message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
        },
        {
          selector: 'MemberExpression[property.name="toSorted"]',
          message: 'Not every Hermes release has toSorted: sort a copy.',
        },
      ],
    },
  },
  LAYERS.map(layer => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: listRestrictedImports(layer)}]},
  })),
);
