const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'store', 'repositories', 'services'];
const SHARED_DIRECTORIES = ['types', 'utils', 'constants', 'theme'];
const APP_DIRECTORIES = [...LAYERS, ...SHARED_DIRECTORIES];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const DEVICE_LIBRARIES = [
  '@react-native-community/*',
  '@sentry/*',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-notifications',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-share',
];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'test-results/', 'types/api.generated.ts', 'expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: [...APP_DIRECTORIES.map((directory) => `${directory}/**`), 'Root.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./${layer}`,
              from: toPaths(LAYERS.slice(0, index + 1)),
            })),
            { target: toPaths(SHARED_DIRECTORIES), from: toPaths(LAYERS) },
            { target: '.', from: toPaths(['dev', 'e2e', 'tests']), message: 'Only tests import dev tooling.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The dev entry point passes in what differs.' }],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: ['services/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...['date-fns', '@expo/vector-icons'].map((name) => ({
              name,
              message: 'Import the subpath: the root bundles everything.',
            })),
            {
              name: 'react',
              importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
              message: 'An interrupted render crashes a list: see components/ui/RecyclingList.tsx.',
            },
          ],
          patterns: [
            { group: [...DEVICE_LIBRARIES, '@/services/device'], message: 'Use the device services context.' },
          ],
        },
      ],
    },
  },
]);
