const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'benchmarks/app/**'];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/tests/**', '@tests/*', '**/__tests__/**'],
  message: 'Product code must not depend on dev/ or tests.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', 'dev/.data', 'app/api/schema.generated.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['index.ts', 'app/**']),
  restrictImports(['app/components/**'], {
    group: ['@/features/*'],
    message: 'The UI kit imports no feature.',
  }),
  restrictImports(['app/{api,database,sync}/**'], {
    group: ['react', 'react-native', '@/components', '@/context/*', '@/features/*'],
    message: 'The sync layer does not depend on React or on a feature.',
  }),
]);
