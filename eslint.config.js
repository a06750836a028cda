import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['domain', 'server', 'console', 'mobile'];

/** Imports in `mobile/src` run down this list, never up. */
const MOBILE_LAYERS = ['app', 'providers', 'components', 'hooks', 'services', 'api', 'stores', 'device'];
const MOBILE_BASE = ['theme', 'tokens', 'locales', 'constants', 'utils'];
const inMobile = (folder) => `./mobile/src/${folder}`;

const zones = [
  ...WORKSPACES.map((name) => ({
    target: `./${name}/src`,
    from: WORKSPACES.filter((other) => other !== name && other !== 'domain').map((other) => `./${other}`),
  })),
  ...MOBILE_LAYERS.map((layer, index) => ({
    target: [...MOBILE_LAYERS.slice(index + 1), ...MOBILE_BASE].map(inMobile),
    from: inMobile(layer),
  })),
];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'data/',
    '**/test-results/',
    'mobile/ios/',
    'mobile/android/',
  ]),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: {
      // Else the search for cycles parses every library.
      'import/ignore': ['node_modules'],
      'import/resolver': {
        typescript: {
          project: WORKSPACES.map((name) => `${name}/tsconfig.json`),
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // tsc checks imported names, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    // Playwright's fixtures call a function named `use`, and the server's settings are no Expo variables.
    files: ['e2e/**', 'server/**', 'bench/**', 'scripts/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
]);
