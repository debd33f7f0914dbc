const {readdirSync} = require('node:fs');
const {join} = require('node:path');

const src = folder => `./app/src/${folder}`;

// Lowest first: a layer imports only from those before it.
const layers = [
  'config',
  'services',
  'store',
  'components',
  'features',
  'navigation',
];
const layerZones = layers.slice(0, -1).map((layer, index) => ({
  target: src(layer),
  from: layers.slice(index + 1).map(src),
}));

const features = readdirSync(join(__dirname, src('features')));
const publicFaces = features.flatMap(name => [
  `./${name}/index.js`,
  `./${name}/index.web.js`,
]);
const featureZones = [
  ...features.map(name => [`features/${name}`, `./${name}`]),
  ['navigation'],
].map(([target, ...own]) => ({
  target: src(target),
  from: src('features'),
  except: [...own, ...publicFaces],
  message: 'Reach a feature through its index.js.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist/', 'app/android/', 'app/ios/', 'test-results/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          ...featureZones,
          {target: './core', from: ['./app', './server', './content']},
          {target: './server', from: './app'},
          {target: './app/src', from: ['./server', './content']},
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.js', '*.cjs'],
      parser: 'espree',
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    {
      files: ['{server,scripts,bench,e2e,content}/**', '*.cjs', '*.test.js'],
      env: {node: true},
    },
    {files: ['*.web.js', '{bench,e2e}/**'], env: {browser: true}},
    {files: ['app/testing/**'], env: {jest: true, node: true}},
    {
      files: ['core/**'],
      excludedFiles: '*.test.js',
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['node:*', 'react*', 'expo*']},
        ],
      },
    },
    {
      files: ['app/src/features/**', 'app/src/navigation/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['Text', 'Alert', 'Button'],
            message:
              "Use the kit's, which follow the text scale and direction.",
          },
        ],
      },
    },
  ],
};
