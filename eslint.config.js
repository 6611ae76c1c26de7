const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of src/, highest first. Each one imports only from those after it. */
const LAYERS = [
  'screens',
  'components',
  'theme',
  'commands',
  'recording',
  'editing',
  'assistant',
  'transcription',
  'playback',
  'clips',
  'media',
  'billing',
  'settings',
  'permissions',
  'i18n',
  'storage',
  'utils',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} imports only from lower layers; see LAYERS in eslint.config.js.`,
}));

const boundaryZones = [
  {
    target: ['./app', './src', './modules', './index.tsx'],
    from: ['./dev', './test', './bench'],
    message: 'Production code does not import development or test code.',
  },
  {
    target: ['./app', './src/*.{ts,tsx}', ...LAYERS.map((layer) => `./src/${layer}`)],
    from: ['./src/adapters', './src/widgets', './modules'],
    message: 'Only entry points import adapters, and only adapters import native modules.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['build', 'dev/dist', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // The type checker covers these rules, which parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a fake from dev/ instead of branching on the web platform.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
