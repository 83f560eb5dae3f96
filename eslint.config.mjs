import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { hermesConfig } from './scripts/hermesEslintConfig.mjs';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@sentry/*',
  'jail-monkey',
  'react-native-biometrics',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-passkey',
  'react-native-simple-toast',
  'react-native-vision-camera*',
];

const DEV_IMPORT_PATTERN = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'App code must not import dev tooling.',
};
const TEST_FILES = ['**/*.test.{js,jsx}', '**/*.perf-test.jsx', 'test/**'];

export default [
  {
    ignores: [
      'server/*',
      '!server/trading-rules',
      'android/',
      'ios/',
      'src/api/generated/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['index.js', 'src/**', 'server/trading-rules/src/**'],
    ignores: TEST_FILES,
    ...hermesConfig,
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
            { name: 'lodash', message: 'Import lodash/<function>.' },
          ],
          patterns: [
            DEV_IMPORT_PATTERN,
            { group: [...NATIVE_LIBRARIES, '**/services/device/*'], message: 'Use useServices().' },
          ],
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/services/device/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['*.config.js', '**/*.mjs', 'e2e/**'], languageOptions: { globals: globals.node } },
];
