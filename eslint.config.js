const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer may import only the layers listed after it. */
const LAYERS = [
  'src/app',
  'src/features',
  'src/components',
  'src/stores',
  'src/adapters',
  'src/lib',
];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: ['src/App.tsx', ...LAYERS.slice(0, index)],
    message: `Imports point one way: ${LAYERS.join(' > ')}.`,
  })),
  {
    target: ['src/*.tsx', 'src/!(adapters)/**', 'src/adapters/*.{ts,tsx}'],
    from: 'src/adapters/device',
    message: 'Only an entry point imports device adapters. Call useAdapters.',
  },
  {
    target: ['index.ts', 'app.config.ts', 'plugins', 'src'],
    from: ['bench', 'dev', 'e2e', 'test', 'tools'],
    message: 'Release code must not import development code.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this API, although Node provides it.';

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const PHYSICAL_STYLES = [
  'ObjectExpression > Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
  // `left` and `right` are valid outside styles, as in insets and hitSlop.
  ':matches(CallExpression[callee.object.name="StyleSheet"], JSXAttribute[name.name=/[sS]tyle$/]) ObjectExpression > Property[key.name=/^(left|right)$/]',
].map((selector) => ({
  selector,
  message: 'Left and right styles do not mirror in Arabic. Use start and end.',
}));

const COLOR_LITERALS = [
  'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/]',
  ':matches(Property[key.name=/[cC]olor$/], JSXAttribute[name.name=/[cC]olor$/]) > Literal[value=/^(white|black|gr[ae]y|red|green|blue|yellow|orange)$/]',
].map((selector) => ({
  selector,
  message: 'Take colors from the theme in src/lib/theme.',
}));

const TEXT_OUTSIDE_TEXT_COMPONENT = {
  selector:
    'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > :matches(Literal, TemplateLiteral)',
  message: 'React Native renders a string only inside Text.',
};

module.exports = defineConfig([
  globalIgnores([
    '.expo/',
    'android/',
    'coverage/',
    'dist/',
    'ios/',
    'playwright-report/',
    'test-results/',
    'expo-env.d.ts',
  ]),
  expoConfig,
  {
    // The import rules would otherwise parse every imported package.
    settings: { 'import/ignore': ['node_modules', '\\.(json|png|ttf)$'] },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          pathGroups: [{ pattern: '{@,@assets,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        // Data and a language's texts are evaluated on first use.
        { allow: ['\\.(json|png|ttf)$', '^\\./texts$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: 'the files that tsconfig.json includes',
    files: ['*.ts', '{bench,dev,plugins,src,tools}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-base-to-string': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'app.config.ts', '{plugins,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    name: 'code that runs on the phone',
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        ...PHYSICAL_STYLES,
        ...COLOR_LITERALS,
        TEXT_OUTSIDE_TEXT_COMPONENT,
      ],
    },
  },
  {
    name: 'the modules that define colors',
    files: ['src/lib/theme/**', 'src/lib/catalog/categories.ts'],
    rules: { 'no-restricted-syntax': ['error', ...PHYSICAL_STYLES] },
  },
  {
    files: ['src/lib/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)($|[-/])',
              message: 'src/lib is plain TypeScript, with no React or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [
      jestPlugin.configs['flat/recommended'],
      jestPlugin.configs['flat/style'],
    ],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
      'jest/no-restricted-matchers': [
        'error',
        { toMatchSnapshot: null, toMatchInlineSnapshot: null },
      ],
    },
  },
]);
