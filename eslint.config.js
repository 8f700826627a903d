import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const workspaces = (...names) => ({
  regex: `^@waxwing/(${names.join('|')})(/|$)`,
  message: 'Imports point one way: see docs/architecture.md.',
});

const tooling = workspaces('dev', 'test', 'bench');

const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/netinfo',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-incall-manager',
    'react-native-keychain',
    'react-native-nitro-sound',
    'react-native-permissions',
    'react-native-quick-crypto',
    'react-native-sqlite-storage',
    'react-native-webrtc',
  ],
  message: 'Only src/native/ may import a device library. Take the part from the platform.',
};

const nativeAdapters = {
  regex: '^(\\.\\.?/|@waxwing/mobile/)(.*/)?native/',
  message: "Only a phone's entry point may import src/native/.",
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const missingInHermes = (...names) =>
  names.map((name) => ({ name, message: 'Phones run Hermes, where it is missing or incomplete.' }));

export default defineConfig(
  globalIgnores(['**/dist', 'apps/mobile/android', 'apps/mobile/ios']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true }, globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-relative-packages': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}', '*.config.ts', 'apps/*/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['apps/mobile/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps/mobile,apps/backoffice,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(['packages/shared/**'], tooling, workspaces('crypto', 'client', 'mobile', 'api')),
  forbid(['packages/crypto/**'], tooling, workspaces('client', 'mobile', 'api')),
  forbid(['packages/client/**'], tooling, workspaces('mobile', 'api'), deviceLibraries),
  forbid(['apps/api/**'], tooling, workspaces('client', 'mobile')),
  forbid(['apps/backoffice/**'], tooling, workspaces('crypto', 'client', 'mobile', 'api')),
  forbid(['apps/mobile/**'], tooling, workspaces('api'), deviceLibraries, nativeAdapters),
  forbid(['apps/mobile/index.js', 'apps/mobile/src/native/**'], tooling, workspaces('api')),
  forbid(['dev/browser/**'], deviceLibraries, nativeAdapters),
  {
    files: ['packages/*/src/**', 'apps/mobile/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingInHermes('Buffer', 'crypto', 'process', 'URL', 'WebAssembly'),
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes(
          'DisplayNames',
          'ListFormat',
          'Locale',
          'RelativeTimeFormat',
          'Segmenter',
          'supportedValuesOf',
        ).map(({ name, message }) => ({ object: 'Intl', property: name, message })),
      ],
    },
  },
);
