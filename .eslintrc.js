/** The folders of `src`, highest first. Each imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
  'constants',
  'types',
];

const downwardOnly = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
  message: `Folders import only downward: ${LAYERS.join(' > ')}.`,
}));

function keptOutOfTheApp(folders) {
  return {
    target: ['./src', './App.tsx', './index.js', './functions/src'],
    from: folders,
    message: 'The app must work with its tooling deleted.',
  };
}

const serverStaysOnTheServer = { target: './src', from: './functions' };

function restrictedPaths(tooling) {
  const zones = [
    ...downwardOnly,
    keptOutOfTheApp(tooling),
    serverStaysOnTheServer,
  ];
  return ['error', { basePath: __dirname, zones }];
}

const TOOLING = ['./dev', './bench', './scripts'];

const EVERY_ICON = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'This bundles every icon. Import lucide-react-native/icons/<name>.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'vendor', 'dist', 'playwright-report'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': restrictedPaths([...TOOLING, './test']),
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': ['error', EVERY_ICON],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: { 'import/no-restricted-paths': restrictedPaths(TOOLING) },
    },
  ],
};
