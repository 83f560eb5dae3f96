import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A server opens up to 15 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    // Each file has its own server and database, so files can share imported modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['test/**/*.test.js'],
          exclude: ['test/extended/**'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: { name: 'extended', include: ['test/extended/**/*.test.js'], testTimeout: 180_000 },
      },
    ],
  },
});
