const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const devImports = {
  regex: '^\\..*/dev/',
  message: 'Release code must not import from a dev directory.',
};

const iconBarrelImports = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the barrel adds 2,200 modules to the bundle.',
};

const motiBarrelImports = {
  regex: '^moti$',
  message:
    "Import moti/author; the barrel loads framer-motion and React Native's deprecated SafeAreaView.",
};

const inputOutputImports = {
  regex:
    '/services/|^(axios|expo-(file-system|secure-store|sharing|document-picker|image-picker)|@react-native-async-storage)',
  allowTypeImports: true,
  message: 'Screens and components call stores and hooks; only services perform I/O.',
};

const externalImports = {
  regex: '^[^.]|/(app|server|dev|premiere)/',
  message: 'core must not import anything outside core.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'test-results', 'app/services/api/schema.ts'] },
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc performs these checks, and much faster.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', '{app,core,dev,premiere}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(
    ['index.ts', 'app/**', 'premiere/src/**'],
    [devImports, iconBarrelImports, motiBarrelImports],
  ),
  restrictImports(
    ['app/{screens,components,navigation}/**'],
    [devImports, iconBarrelImports, motiBarrelImports, inputOutputImports],
  ),
  restrictImports(['core/**'], [externalImports]),
);
