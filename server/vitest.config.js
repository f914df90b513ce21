import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each worker opens its own connection pools; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Loading the server takes seconds, so a worker's test files share its modules.
    isolate: false,
    // Prints a test's console output, which includes the server's log, only when the test fails.
    silent: 'passed-only',
    projects: [
      { extends: true, test: { name: 'domain', include: ['test/domain/**/*.test.js'] } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/**/*.test.js'],
          exclude: ['test/domain/**'],
          globalSetup: 'test/support/globalSetup.js',
        },
      },
    ],
  },
});
