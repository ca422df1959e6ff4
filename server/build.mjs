import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/admin.ts'],
  outdir: 'dist',
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain workspace is TypeScript source, so it alone goes into the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@pataca/domain'),
});
