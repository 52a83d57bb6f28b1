const reactNative = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

const noImportsFrom = (...parts) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(@tsumoreshi/|(\\.\\./)+)(${parts.join('|')})/`,
          message:
            'Imports run one way: dev, e2e and bench, then app and server, then core.',
        },
      ],
    },
  ],
});

/** A folder of app/src imports only from those on its own row and below. */
const APP_LAYERS = [
  ['screens'],
  ['components', 'context', 'features', 'hooks'],
  ['sync'],
  ['services'],
  ['middleware'],
  ['utils'],
];

/** A folder of server/src likewise. */
const SERVER_LAYERS = [
  ['operator', 'pages'],
  ['account'],
  ['book'],
  ['points'],
  ['members'],
  ['platform'],
];

/** Refuses imports from a layer above, and from the workspaces named. */
const layerRules = (root, layers, ...workspaces) =>
  layers.slice(1).map((folders, at) => {
    const above = layers.slice(0, at + 1).flat();
    const [level, {patterns}] = noImportsFrom(...workspaces)[
      'no-restricted-imports'
    ];
    const upwards = {
      regex: `^(\\.\\./)+(${above.join('|')})/`,
      message: `Imports run one way: ${layers.map(row => row.join(', ')).join(' > ')}.`,
    };
    return {
      files: folders.map(folder => `${root}/${folder}/**`),
      ignores: TESTS,
      rules: {
        'no-restricted-imports': [level, {patterns: [...patterns, upwards]}],
      },
    };
  });

const rulesOf = configs =>
  Object.assign({}, ...configs.map(config => config.rules));

module.exports = [
  {
    ignores: [
      '**/dist',
      '**/build',
      '.dev',
      'app/android',
      'app/ios',
      'app/vendor',
      'test-results',
      'playwright-report',
    ],
  },
  ...reactNative,
  // The preset parses JavaScript with Babel, whose config is in app/ alone.
  {files: ['**/*.js'], languageOptions: {parser: typescript.parser}},
  {
    rules: {
      // `void` marks a promise that is left to run on purpose.
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...rulesOf(typescript.configs.strict),
      '@typescript-eslint/no-extraneous-class': [
        'error',
        {allowWithDecorator: true},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['app/src/**'],
    ignores: TESTS,
    rules: noImportsFrom('server', 'dev', 'e2e', 'bench'),
  },
  ...layerRules('app/src', APP_LAYERS, 'server', 'dev', 'e2e', 'bench'),
  {
    files: ['server/src/**'],
    ignores: TESTS,
    rules: noImportsFrom('app', 'dev', 'e2e', 'bench'),
  },
  ...layerRules('server/src', SERVER_LAYERS, 'app', 'dev', 'e2e', 'bench'),
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: noImportsFrom('app', 'server', 'dev', 'e2e', 'bench'),
  },
  {
    files: ['{app,core}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder'].map(name => ({
          name,
          message: 'Hermes lacks it.',
        })),
        {name: '__DEV__', message: 'An entry point hands stand-ins in.'},
      ],
    },
  },
  // Playwright's fixtures call a function named `use`, which is no hook.
  {files: ['e2e/**'], rules: {'react-hooks/rules-of-hooks': 'off'}},
];
