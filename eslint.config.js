const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// Which part of the tree may import which. docs/architecture.md explains the layers.
const MAY_IMPORT = {
  'index.js': ['App.js', 'components', 'services', 'utils', 'constants'],
  'App.js': ['navigation', 'views', 'components', 'hooks'],
  navigation: ['views', 'hooks'],
  views: ['components', 'hooks', 'utils', 'constants'],
  components: ['hooks', 'utils', 'constants'],
  hooks: ['components/contexts', 'utils'],
  services: ['utils', 'constants'],
  'services/device': ['utils', 'constants'],
  utils: ['constants'],
  constants: [],
};
const layers = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: '.',
  except: [target, ...allowed, 'node_modules', 'assets', 'global.css'],
  message: `${target} may import only ${allowed.join(', ') || 'itself'}.`,
}));

const NOT_IN_HERMES = 'Hermes lacks this, and no test would notice.';
const TESTS = ['**/__tests__/**', 'test/**'];
const TOOLS = ['*.config.js', 'dev/**', 'plugins/**', 'scripts/**'];

module.exports = [
  { ignores: ['**/dist', 'coverage', '**/.expo', 'ios', 'android', '**/*.d.ts'] },
  ...expoConfig,
  prettierConfig,
  { rules: { 'no-empty': 'error' } },
  { files: [...TOOLS, ...TESTS], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    ignores: [...TOOLS, ...TESTS],
    rules: {
      // A log line could carry a place or a position out of the app.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layers }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'DisplayNames', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
          message: `Iterator helper. ${NOT_IN_HERMES}`,
        },
      ],
    },
  },
  {
    files: ['services/**', 'utils/**', 'constants/**'],
    ignores: ['services/device/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|axios)', message: 'Hand it in through services/device.' }] },
      ],
    },
  },
];
