import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  // Each worker has a browser and a server, and more servers could pass MySQL's default limit of connections.
  workers: Math.min(Math.ceil(availableParallelism() / 2), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 30_000 },
  reporter: 'list',
});
