import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@leeway/protocol': fileURLToPath(new URL('../protocol/src', import.meta.url)) },
  },
  test: {
    include: ['test/**/*.test.ts'],
    // Every file has its own connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
