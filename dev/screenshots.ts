import type { Role } from '@pataca/domain';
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
const [luna] = await server.services.accounts.children({ guardianId, childId: null });

const PICTURES: [name: string, role: Role, path: string, colorScheme: 'light' | 'dark'][] = [
  ['guardian-home', 'guardian', '/', 'light'],
  ['statement', 'guardian', '/statement', 'dark'],
  ['card', 'guardian', `/child/${luna?.id}/card`, 'light'],
  ['child-home', 'child', '/', 'dark'],
  ['ask', 'child', '/ask?cents=2000&reason=Livro', 'light'],
];

for (const [name, role, path, colorScheme] of PICTURES) {
  const token = await server.signIn({
    guardianId,
    childId: role === 'child' && luna ? luna.id : null,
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
