import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
// The domain workspace is TypeScript source, and date-fns would load 300 modules for the few that are used.
const BUNDLED = ['@pataca/domain', 'date-fns'];

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/admin.ts'],
  outdir: 'dist',
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
});
