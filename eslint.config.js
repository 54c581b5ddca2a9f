const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const alias = require('./aliases');

const TEST_FILES = ['**/*.test.js', 'tests/**'];

const UI_FOUNDATION = ['constants', 'contexts', 'formatting', 'domain', 'theme', 'translations'];

// The directories of src/ that each directory may import.
const ALLOWED_IMPORTS = {
  constants: [],
  translations: [],
  theme: [],
  contexts: ['theme'],
  native: ['services/taskQueue.js', 'services/logError.js', 'theme'],
  domain: ['translations'],
  formatting: ['domain', 'translations'],
  services: ['formatting', 'domain', 'theme', 'translations'],
  redux: ['services', 'formatting', 'domain'],
  hooks: ['redux', 'services/logError.js', ...UI_FOUNDATION],
  components: ['hooks', 'services/logError.js', ...UI_FOUNDATION],
  providers: ['components', 'hooks', ...UI_FOUNDATION],
  screens: ['components', 'hooks', ...UI_FOUNDATION],
  routes: ['screens', 'providers', 'components', 'hooks', ...UI_FOUNDATION],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map(allowedPath => `./${allowedPath}`),
  })),
  {target: ['./src/App.js', './src/Session.js'], from: './src/native'},
  {target: ['./src', './index.js'], from: ['./dev', './tests', './scripts']},
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Metro does not tree-shake: import the single module.',
}));

const NATIVE_WINDOW_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal', 'I18nManager'],
  message: 'Alert and Modal stay usable above the lock screen; RTL is set natively.',
};

const NATIVE_ONLY_PACKAGES = {
  group: [
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-html-to-pdf',
    'react-native-quick-*',
    'react-native-share',
  ],
  message: 'Only src/native imports this package; use the platform object.',
};

const STYLE_RESTRICTIONS = [
  {
    selector: 'Property[key.name=/^(left|right|(margin|padding|border).*(Left|Right).*)$/]',
    message: 'Use start and end styles.',
  },
  {
    selector: 'Property[key.name="textAlign"][value.value=/^(left|right)$/]',
    message: 'Text swaps left and right in an RTL layout: use "start".',
  },
  {
    selector: 'Property[key.name="fontWeight"]',
    message: 'Select the weight with fontFamily; Android drops the font otherwise.',
  },
];

const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|transparent)$)/i]',
  message: 'Define colors in src/theme.',
};

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'vendor/']},
  ...reactNativeConfig,
  {
    plugins: {import: importPlugin},
    settings: {'import/resolver': {'babel-module': {alias}}, 'import/ignore': ['node_modules']},
    rules: {
      // Package subpaths use `exports`, which this resolver ignores; knip checks packages.
      'import/no-unresolved': ['error', {ignore: ['^[^.~]']}],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{pattern: '~*/**', group: 'internal'}],
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'always',
        },
      ],
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'Intl', 'fetch'],
      'no-restricted-syntax': ['error', ...STYLE_RESTRICTIONS, COLOR_RESTRICTION],
      'react-native/no-raw-text': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [...BARREL_IMPORTS, NATIVE_WINDOW_IMPORTS], patterns: [NATIVE_ONLY_PACKAGES]},
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: BARREL_IMPORTS, patterns: ['react', 'react-*', NATIVE_ONLY_PACKAGES.group].flat()},
      ],
    },
  },
  {files: ['src/theme/**'], rules: {'no-restricted-syntax': ['error', ...STYLE_RESTRICTIONS]}},
  {files: ['dev/**'], languageOptions: {globals: globals.browser}},
  {
    files: ['*.js', '**/*.mjs', 'scripts/**', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {files: ['**/*.mjs'], languageOptions: {globals: globals.browser}},
  {files: TEST_FILES, languageOptions: {globals: {...globals.jest, setTimeZone: 'readonly'}}},
];
