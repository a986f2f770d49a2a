import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const SOURCE_IMPORTS = [
  { regex: '^(\\.\\./)+(dev|test|e2e|bench)/', message: 'src/ must not import development code.' },
  { regex: '^(react-dom|react-native-web|node:)', message: 'src/ runs on phones only.' },
  { regex: '^twitter-text', message: 'Its patterns backtrack exponentially on Hermes.' },
  {
    regex: '^(lucide-react-native|date-fns|@fortawesome/free-brands-svg-icons)$',
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles all of an index file.',
  },
  {
    regex: '^react-native-device-info$',
    allowImportNames: ['getVersion', 'getBuildNumber'],
    message: 'Device identifiers must not be read.',
  },
];

const DEVICE_IMPORTS = {
  regex: [
    '^@dr\\.pogodin/',
    '^@react-native-(ai|async-storage|camera-roll|clipboard)/',
    '^@react-native-community/datetimepicker',
    '^expo($|-(?!image$))',
    '^react-native-(device-info|localize|modal-datetime-picker|notify-kit|permissions|share|video)',
    '^(\\.\\./)+modules/',
    '/device/',
  ].join('|'),
  message: 'Reach the device through the Services object.',
};

const IMPURE_IMPORTS = {
  regex:
    '^(@?react|@reduxjs|@tanstack|i18next)|^(\\.\\./)+(api|components|hooks|i18n|navigation|screens|services|storage|store|theme)/',
  message: 'domain/ and data/ are pure TypeScript.',
};

const HERMES_PROPERTIES = [
  ...['Segmenter', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'crypto', property: 'getRandomValues' },
  { property: 'toSorted' },
  { property: 'formatRange' },
].map(restriction => ({ ...restriction, message: 'Hermes does not implement it.' }));

const PHONE_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not support the v flag.' },
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes on iOS does not support compact notation.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'src/ runs on phones only.',
  },
];

const IMPURE_SYNTAX = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
].map(selector => ({ selector, message: 'Take the time or the seed as a parameter.' }));

// React Compiler silently skips a component that breaks one of these, or uses a `todo` syntax.
const REACT_COMPILER_RULES = Object.fromEntries(
  [...Object.keys(reactHooks.configs.flat.recommended.rules), 'react-hooks/todo'].map(name => [
    name,
    'error',
  ]),
);

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORTS, ...patterns] }] };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // French text has no-break spaces.
      'no-irregular-whitespace': ['error', { skipTemplates: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['mobile/src/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: REACT_COMPILER_RULES },
  {
    files: ['mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_IMPORTS),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'Buffer',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX],
    },
  },
  { files: ['mobile/src/services/device/**'], ignores: TEST_FILES, rules: restrictImports() },
  {
    files: ['mobile/src/{domain,data}/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DEVICE_IMPORTS, IMPURE_IMPORTS),
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX, ...IMPURE_SYNTAX],
    },
  },
);
