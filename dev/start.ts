import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { runCommand } from '@pataca/server/platform/run-command';
import getPort, { portNumbers } from 'get-port';

import { seedDemoFamily } from './seed/seed';
import { keepIssuingCards } from './server/card-press';
import { startDevServer } from './server/dev-server';
import { prepareDatabase } from './server/local-database';
import { EXPO_CLI, EXPO_ENVIRONMENT } from './web-app';
import { mountWorkbench } from './workbench/mount-workbench';

function startBundler(port: number, apiPort: number, onLan: boolean): void {
  const bundler = spawn(
    process.execPath,
    [EXPO_CLI, 'start', 'dev', '--web', '--port', String(port), onLan ? '--lan' : '--localhost'],
    {
      // Expo Go on an iPhone opens only a project whose tools are online and signed in.
      env: {
        ...EXPO_ENVIRONMENT,
        ...(onLan && { EXPO_OFFLINE: process.env.EXPO_OFFLINE }),
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  bundler.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => bundler.kill());
}

/** The page arrives long before its script is built, so this waits for the script. */
async function untilBundled(appUrl: string): Promise<void> {
  let page: Response | null;
  while (!(page = await fetch(appUrl).catch(() => null))) await sleep(250);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), appUrl));
  const content = await bundle.text();
  if (!bundle.ok) throw new Error(`The app did not build: ${content}`);
}

runCommand(async () => {
  const { memory, lan = false } = parseArgs({
    options: { memory: { type: 'boolean' }, lan: { type: 'boolean' } },
  }).values;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  const databaseUrl = memory ? undefined : (await prepareDatabase('pataca_dev')).url;
  const server = await startDevServer({
    databaseUrl,
    host: lan ? '0.0.0.0' : '127.0.0.1',
    port: await getPort({ port: portNumbers(4000, 4020) }),
  });
  const appPort = await getPort({ port: portNumbers(8081, 8100) });
  const appUrl = `http://localhost:${appPort}`;
  console.log('Building the app. The first time takes about a minute.');
  startBundler(appPort, server.port, lan);

  await mountWorkbench(server, { appPort, guardianId: await seedDemoFamily(server) });
  await untilBundled(appUrl);
  console.log(`\nPataca is ready: http://localhost:${server.port}/dev/\n`);
  if (lan) console.log(`On a phone, open exp://<this computer's address>:${appPort} in Expo Go.\n`);
  await keepIssuingCards(server.partners);
});
