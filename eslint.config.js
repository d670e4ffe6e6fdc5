import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** Rejects imports of the given workspaces, by package name or by relative path. */
function restrictImports(files, workspaces, extraPatterns = []) {
  const workspacePattern = {
    regex: `^(@kikicho/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'Imports run one way: dev → {mobile, server} → domain.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }],
    },
  };
}

const TOOLING_WORKSPACES = ['dev', 'e2e', 'bench'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'training']),
  { files: ['mobile/**', 'dev/**/*.tsx'], extends: [expoConfig] },
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc checks module resolution and exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**', '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  restrictImports(['server/**'], ['mobile', ...TOOLING_WORKSPACES]),
  restrictImports(['mobile/**'], ['server', ...TOOLING_WORKSPACES]),
  restrictImports(
    ['domain/src/**'],
    ['mobile', 'server', ...TOOLING_WORKSPACES],
    [{ regex: '^(?!\\.|zod$)', message: 'domain is pure: zod is its only dependency.' }],
  ),
);
