// Type-checked lint rules, and the dependency direction: routes → operations → tables.
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'src/**/testing/**'];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: '/(dev|testing|bench)/',
          message: 'Production code imports no dev, test or benchmark code.',
        },
        ...patterns,
      ],
    },
  ],
});

export default defineConfig(
  { ignores: ['dist', '.data', 'eslint.config.js'] },
  typescriptEslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: restrictImports() },
  {
    files: ['src/modules/**'],
    ignores: TEST_FILES,
    rules: restrictImports(
      { regex: '(routes|create-app)\\.ts$', message: 'Only create-app.ts imports routes.' },
      {
        regex: '/adapters/(?!payment-processor)',
        allowTypeImports: true,
        message: 'Only an entry point creates an adapter.',
      },
    ),
  },
  {
    files: ['src/**/tables.ts'],
    rules: restrictImports({
      regex: '^\\.(?!.*/(tables|columns|limits)\\.ts$)',
      allowTypeImports: true,
      message: 'Tables import only tables, column helpers and limits.',
    }),
  },
  {
    files: ['src/matcher/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '/(http|modules|db)/',
      message: 'The matcher is independent of HTTP and the database.',
    }),
  },
  {
    // Numeric loops read typed arrays at indexes that are in range by construction.
    files: ['src/matcher/**', 'dev/sample-catalog/**', 'bench/scan/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['**/*.mjs'], extends: [typescriptEslint.configs.disableTypeChecked] },
);
