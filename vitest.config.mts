import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**'],
    globalSetup: 'test/support/set-up-run.ts',
    // Loading the server anew for each file would take longer than most files' tests.
    isolate: false,
    // These only end a test that hangs, so they are far above what the slowest takes on a busy machine.
    testTimeout: 600_000,
    hookTimeout: 600_000,
    // Each worker's server can hold 22 of the 151 connections that MySQL allows by default.
    maxWorkers: Math.min(availableParallelism(), 4),
  },
});
