import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';

import express, { static as serveFiles } from 'express';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Keeps Expo's tools from calling Expo's servers or opening windows. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function exportWebApp(): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', 'dev', '--platform', 'web'], { env: EXPO_ENVIRONMENT });
}

export async function serveWebApp(project = '.'): Promise<{ url: string; stop: () => void }> {
  const root = resolve(project, 'dev/dist');
  const server = express()
    .use(serveFiles(root, { index: false, maxAge: '1h' }))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
