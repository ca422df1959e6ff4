import type { Child } from '@pataca/domain';
import { chromium } from '@playwright/test';

import { chromiumOptions, newBrowserPhone, tapKeys, TEST_PINS } from './browser-phone';
import { seedDemoFamily } from './seed/seed';
import { startDevServer } from './server/dev-server';
import { exportWebApp, serveWebApp } from './web-app';

// Remakes the README's pictures from the demo family.
exportWebApp();
const [site, server, browser] = await Promise.all([
  serveWebApp(),
  startDevServer({}),
  chromium.launch(chromiumOptions()),
]);
const guardianId = await seedDemoFamily(server);
const [luna, teo] = await server.services.accounts.children({ guardianId, childId: null });

const PICTURES: [name: string, child: Child | undefined, path: string, colorScheme: 'light' | 'dark'][] = [
  ['child-home', teo, '/', 'light'],
  ['ask', teo, '/ask?cents=1200', 'light'],
  ['goal', teo, `/goal/${teo?.goals[0]?.id}`, 'light'],
  ['statement', luna, '/statement', 'dark'],
  ['guardian-home', undefined, '/', 'light'],
  ['limits', undefined, `/child/${teo?.id}/restrictions`, 'light'],
];

for (const [name, child, path, colorScheme] of PICTURES) {
  const role = child ? 'child' : 'guardian';
  const token = await server.signIn({
    guardianId,
    childId: child?.id ?? null,
  });
  const page = await newBrowserPhone(browser, {
    baseURL: site.url,
    apiUrl: server.url,
    signedIn: { role, token },
    locale: 'pt-BR',
    timezoneId: undefined,
    deviceScaleFactor: 1.5,
    colorScheme,
  });
  await page.goto(path, { waitUntil: 'networkidle' });
  await tapKeys(page, TEST_PINS[role]);
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `docs/screens/${name}.png` });
}
await Promise.all([browser.close(), server.stop()]);
site.stop();
