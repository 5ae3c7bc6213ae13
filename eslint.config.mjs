import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['.cache', '.kotlin-tools', 'android', 'build', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.recommended] },
  {
    // Registries defer module evaluation with require(), which TypeScript types as `any`.
    files: ['src/app/features/*.ts', 'src/**/registry.ts', 'src/commands/*/index.ts', 'src/native/**/index.ts'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
  {
    files: ['src/**', 'contracts/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'FinalizationRegistry', 'ReadableStream']
          .concat('Atomics', 'Iterator', 'SharedArrayBuffer', 'structuredClone', 'TextDecoder', 'WebAssembly')
          .map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatRange', message: HERMES_MESSAGE },
        { property: 'throwIfAborted', message: HERMES_MESSAGE },
        { object: 'AbortSignal', message: HERMES_MESSAGE },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TryStatement > BlockStatement.finalizer YieldExpression',
          message: 'After a yield in finally, a cancelled saga resumes the callers that reached it through yield*.',
        },
        {
          selector: 'ImportDeclaration[source.value="zod"] > ImportSpecifier[imported.name="z"]',
          message: 'Use `import * as z`: the `z` export keeps all of zod in the release bundle.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: Metro transforms every export of the root module.',
        },
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro transforms every export of the root module.' },
        {
          name: 'react-native',
          importNames: ['Alert', 'Dimensions', 'Platform', 'useWindowDimensions'],
          message: 'Use Dialog, useSafeAreaFrame or an injected service.',
        },
      ],
    },
  },
);
