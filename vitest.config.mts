import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

function project(name: string, folder: string, options = {}) {
  return { extends: true as const, test: { name, include: [`tests/${folder}/**/*.test.ts`], ...options } };
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // Loading the server takes longer than most files' tests. Each file still starts its own, with no data.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file's servers hold up to 25 of PostgreSQL's usual 100 connections.
    maxWorkers: 3,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 20 } },
    projects: [
      project('domain', 'domain'),
      project('api on PostgreSQL', 'api', {
        env: { STORAGE: 'postgres', TZ: 'America/Sao_Paulo' },
        globalSetup: 'tests/support/worker-databases.ts',
      }),
      project('api in memory', 'api', { env: { STORAGE: 'memory' } }),
      project('processes', 'processes', { globalSetup: 'tests/support/build-server.ts' }),
      project('native', 'native'),
      project('client', 'client', { env: { STORAGE: 'memory', TZ: 'America/Sao_Paulo' } }),
    ],
  },
});
