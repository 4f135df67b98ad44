const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

// A directory may import only from its own layer and the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['views'],
  ['components', 'hooks'],
  ['store'],
  ['api'],
  ['services'],
  ['utils', 'constants'],
];
const areas = [
  'auth',
  'discover',
  'collection',
  'scan',
  'market',
  'community',
  'messages',
  'trades',
  'map',
  'settings',
  'moderation',
];
const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

// Leaves that any layer may import.
const leafModules = { navigation: ['./types.ts'], api: ['./generated.ts', './generatedLimits.ts'] };

const layerZones = layers.flatMap((directories, index) =>
  layers
    .slice(0, index)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./${directory}`),
      from: `./${upperDirectory}`,
      except: leafModules[upperDirectory] ?? [],
    })),
);
const areaZones = areas.map((area) => ({
  target: [`./screens/${area}`, `./views/${area}`],
  from: './views',
  except: [`./${area}`],
}));
const devZone = {
  target: ['./index.ts', './App.tsx', ...layers.flat().map((name) => `./${name}`)],
  from: './dev',
};

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'ios/', 'android/', 'api/generated.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/require-await': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc reports these, and faster.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Matchers such as expect.any() are typed any, and tests need no annotations.
    files: [...testFiles, 'e2e/**/*.spec.ts'],
    rules: { '@typescript-eslint/no-unsafe-assignment': 'off' },
  },
  {
    files: ['index.ts', 'App.tsx', ...layers.flat().map((directory) => `${directory}/**`)],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...areaZones, devZone] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { property: 'groupBy', message: 'Hermes does not implement groupBy.' },
      ],
    },
  },
]);
