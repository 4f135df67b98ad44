// A zone west of UTC exposes calendar dates that are mistaken for instants.
process.env.TZ = 'America/Los_Angeles';

// Packages that publish untranspiled ES modules.
const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  'tamagui',
  '@tamagui',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

/** Component tests run under both native presets; tests without JSX need only one. */
const testFilePatterns = { ios: '**/*.test.ts?(x)', android: '**/*.test.tsx' };

module.exports = {
  projects: Object.entries(testFilePatterns).map(([platform, pattern]) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${pattern}`],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/', '<rootDir>/dev/dist/'],
    setupFiles: ['<rootDir>/jest.setup.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${esmPackages.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
  testTimeout: 120_000,
};
