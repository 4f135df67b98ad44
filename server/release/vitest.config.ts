// Runs the release check, which needs `npm run build` first and is therefore not part of `npm test`.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['release/*.test.ts'], testTimeout: 120_000, hookTimeout: 300_000 },
});
