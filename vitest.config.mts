import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { include: ['test/**/*.test.ts'], exclude: ['test/native/**'], testTimeout: 60_000, hookTimeout: 120_000 },
});
