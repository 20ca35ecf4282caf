import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    include: ['test/**/*.spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    maxWorkers: 2,
    // Each file has its own server and database. Sharing modules saves loading NestJS and TypeORM for each.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
