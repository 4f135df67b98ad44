// Runs the tests that sit beside the code, each file on a database of its own.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,bench}/**/*.test.ts'],
    globalSetup: './src/testing/global-setup.ts',
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
