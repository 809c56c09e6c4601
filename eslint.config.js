const eslint = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const importLayers = require('./dev/eslint/importLayers');
const noUnusedStyles = require('./dev/eslint/noUnusedStyles');
const restrictions = require('./dev/eslint/restrictions');

module.exports = defineConfig(
  globalIgnores([
    '{android,ios,server,vendor,build,coverage,screenshots,test-results}/',
    '**/dist/',
    'src/api/schema.generated.ts',
  ]),
  eslint.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { eqeqeq: 'error', 'simple-import-sort/imports': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: {
      oncemore: { rules: { 'import-layers': importLayers, 'no-unused-styles': noUnusedStyles } },
    },
    rules: {
      'oncemore/import-layers': 'error',
      'oncemore/no-unused-styles': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...restrictions.unavailableGlobals],
      'no-restricted-syntax': ['error', ...restrictions.phoneSyntax, ...restrictions.colorSyntax],
      'no-restricted-imports': [
        'error',
        { patterns: [...restrictions.bundleImports, restrictions.nativeImports] },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Stores, services and clients are objects of closures, so their methods have no `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...restrictions.phoneSyntax] },
  },
  {
    files: ['src/native/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: restrictions.bundleImports }] },
  },
);
