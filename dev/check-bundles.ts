import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI, EXPO_ENVIRONMENT } from './web-app';

const MOST_BYTES = 6_500_000;
const NOT_FOR_PHONES = /^\/?(dev|tests|bench|server)\/|@sentry-internal\/replay|@sentry\/core\/build\/cjs/;

// Exports the production entry for both phones, and fails if a bundle is too large or holds what must not ship.
execFileSync(
  process.execPath,
  [EXPO_CLI, 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
  {
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  },
);

for (const platform of ['android', 'ios']) {
  const folder = join('dist/_expo/static/js', platform);
  const bundle = join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? '');
  const bytecode = readFileSync(bundle);
  const size = bytecode.length;
  const { sources, debugId } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as {
    sources: string[];
    debugId: string;
  };
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} files`);
  if (!sources.some((source) => /^\/?src\/register-app/.test(source)))
    throw new Error("The source map doesn't name files as expected");
  if (!bytecode.includes(`sentry-dbid-${debugId}`))
    throw new Error(`The ${platform} bundle doesn't name its source map`);
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  if (size > MOST_BYTES) throw new Error(`The ${platform} bundle is above ${MOST_BYTES / 1e6} MB`);
}
