import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/test/**/*.test.ts', 'scripts/test/**/*.test.ts'],
    setupFiles: ['packages/notation/test/support/seed.ts'],
    testTimeout: 120_000,
  },
});
