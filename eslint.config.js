import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];
const HERMES_FILES = ['packages/**', 'apps/mobile/**', 'dev/{device,fakes}/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const HERMES_MISSING_STATIC_MEMBERS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ['RegExp', 'escape'],
  ['Uint8Array', 'fromBase64'],
  ['Intl', 'Segmenter'],
  ['Intl', 'PluralRules'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'ListFormat'],
  ['Intl', 'DisplayNames'],
];

const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'Literal[regex.pattern=/\\(\\?[ims-]+:/]',
  // Iterator helpers, such as `map.values().filter(…)`.
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'apps/mobile/{android,ios}', 'apps/mobile/catalog/index.js']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json', 'apps/admin/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true, allowNullish: false }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['apps/{mobile,admin}/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...HERMES_MISSING_STATIC_MEMBERS.map(([object, property]) => ({ object, property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'FinalizationRegistry', 'Iterator', 'Buffer'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/NAME; the index adds 2.6 MB of bytecode.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { process: 'readonly' } },
  },
);
