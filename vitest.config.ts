import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SERVER_TEST_OPTIONS = {
  globalSetup: 'apps/server/test/globalSetup.ts',
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // Each worker can open 17 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          name: 'shared',
          include: ['packages/shared/src/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...SERVER_TEST_OPTIONS,
          name: 'server',
          // Each file builds its own server and database, so a worker loads the modules once.
          isolate: false,
          include: ['apps/server/src/**/*.test.ts'],
          exclude: ['**/*.service.test.ts'],
        },
      },
      {
        test: {
          ...SERVER_TEST_OPTIONS,
          name: 'services',
          include: ['apps/server/src/**/*.service.test.ts'],
        },
      },
      {
        test: {
          name: 'faults',
          include: ['apps/server/test/faults/*.test.ts'],
          // One file's processes can open 70 of PostgreSQL's default 100 connections.
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
