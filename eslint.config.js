import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const WORKSPACES = ['domain', 'server', 'console', 'mobile'];

/** In each workspace's `src`, imports run down its list, never up. Folders in one row may import each other. */
const LAYERS = {
  mobile: [
    ...['app', 'providers', 'components', 'hooks', 'services', 'api', 'stores', 'device'].map((name) => [
      name,
    ]),
    ['theme', 'tokens', 'locales', 'constants', 'utils'],
  ],
  server: [
    ['cli', 'demo', 'app.ts'],
    ['routes', 'sockets'],
    ['auth'],
    ['services', 'imports', 'backup'],
    ['db'],
    ['platform'],
  ],
};
const inSource = (workspace) => (name) => `./${workspace}/src/${name}`;

const zones = [
  ...WORKSPACES.map((name) => ({
    target: `./${name}/src`,
    from: WORKSPACES.filter((other) => other !== name && other !== 'domain').map((other) => `./${other}`),
  })),
  ...Object.entries(LAYERS).flatMap(([workspace, layers]) =>
    layers.slice(0, -1).map((layer, index) => ({
      target: layers
        .slice(index + 1)
        .flat()
        .map(inSource(workspace)),
      from: layer.map(inSource(workspace)),
    })),
  ),
  {
    target: ['routes', 'sockets'].map(inSource('server')),
    from: './server/src/db',
    message: 'A way in parses, calls one service and answers.',
  },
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
  // tsc knows the globals, and the search for cycles would copy their list at every step.
  expo.map(({ languageOptions: { globals: _globals, ...languageOptions } = {}, ...rest }) => ({
    ...rest,
    languageOptions,
  })),
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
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
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // tsc checks imported names, and far faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Nothing imports a test, so none is in a cycle.
  { ignores: ['**/*.{test,spec}.*'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...tseslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/db/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['drizzle-orm', 'drizzle-orm/*'], message: 'Every statement stands in db/.' }],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'ActivityIndicator', 'Switch', 'Animated'],
          message:
            "Use the kit's, which a phone's screen reader can name and a double tap cannot press twice.",
        },
        {
          name: 'react-native-reanimated',
          message: 'Motion stands in components/ui/motion, which the card never loads.',
        },
        {
          name: '@dental/domain/input/dates',
          importNames: ['formatInstant', 'formatTime'],
          message: "Those of @/utils/instants use the device's zone.",
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(View|Text)$/] > JSXAttribute:matches([name.name="aria-live"], [name.name="role"][value.value=/^(status|alert)$/])',
          message: 'Only a LiveRegion is read aloud on a phone.',
        },
      ],
    },
  },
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
