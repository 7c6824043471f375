const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Within src/, code imports only from the folders after its own. Types may come from anywhere. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'services',
  'api',
  'db',
  'kv',
  'device',
  'domain',
  'constants',
  'utils',
  'types',
];

const HEAVY_IMPORTS = [
  { name: 'zod', message: "Import 'zod/mini', which is far smaller." },
  { name: 'date-fns', message: "Import each function by path, as in 'date-fns/format'." },
  { name: '@expo/vector-icons', message: 'Use our Icon. The package’s index ships 19 fonts.' },
];

const UNSHIPPED = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'That folder is not shipped.',
};

const IMPURE = {
  regex: '^(react|expo|zustand|axios|drizzle|@react-)',
  message: 'The domain is pure: no React, storage or device.',
};

function layerRules(layer, index) {
  const above = {
    regex: `^(\\.\\./)+(${LAYERS.slice(0, index).join('|')})/`,
    allowTypeImports: true,
    message: `src/${layer} may import only types from the layers above it.`,
  };
  const patterns = [UNSHIPPED, above, ...(layer === 'domain' ? [IMPURE] : [])];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: HEAVY_IMPORTS, patterns }],
    },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'src/db/migrations', 'test-results', 'playwright-report']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], eqeqeq: 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{index.ts,App.tsx}', '{src,dev,protocol/src,server/src}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.strictTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{index.ts,App.tsx}', '{protocol,server}/src/**/*.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [UNSHIPPED] }] },
  },
  {
    files: ['{src,protocol/src}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto' },
        ].map((call) => ({ ...call, message: 'Hermes lacks this.' })),
      ],
    },
  },
  LAYERS.map(layerRules),
);
