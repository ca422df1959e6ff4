import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

function project(name: string, folder: string, env = {}) {
  return { extends: true as const, test: { name, include: [`tests/${folder}/**/*.test.ts`], env } };
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    globalSetup: 'tests/support/build-server.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file's servers hold up to 25 of PostgreSQL's usual 100 connections.
    maxWorkers: 3,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 20 } },
    projects: [
      project('domain', 'domain'),
      project('api on PostgreSQL', 'api', { STORAGE: 'postgres', TZ: 'America/Sao_Paulo' }),
      project('api in memory', 'api', { STORAGE: 'memory' }),
      project('processes', 'processes'),
      project('native', 'native'),
      project('client', 'client', { STORAGE: 'memory', TZ: 'America/Sao_Paulo' }),
    ],
  },
});
