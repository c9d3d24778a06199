import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const devImports = {
  regex: '^\\..*/dev/',
  message: 'Release code must not import from a dev directory.',
};

const applicationImports = {
  regex:
    '^(express|pg|pg-boss)$|^(\\.\\./)+(http|database|queue|storage|mail|auth|billing|projects|media|sync|transcripts|transcriptions|annotations|members|subtitles|translations|exports|edit-packages)/',
  message: 'Engines and formats must not import HTTP, SQL or a feature.',
};

export default defineConfig(
  { ignores: ['dist', '.data'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    files: ['{src,dev,scripts}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['src/{engines,formats}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, applicationImports] }] },
  },
);
