import { hash } from 'node:crypto';

import type { Role } from '@pataca/domain';
import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';

export const TEST_PINS: Record<Role, string> = { guardian: '246810', child: '1357' };
const TEST_SALT = '0'.repeat(64);

export function testPinHash(role: Role): string {
  return hash('sha256', TEST_PINS[role] + TEST_SALT);
}

const UNWANTED_FEATURES = [
  // Each would start another process for every phone.
  'InitialWebUI,SpareRendererForSitePerProcess,WebUIOmniboxAimPopup,WebUIOmniboxPopup',
  // This list replaces Playwright's own, which keeps Chromium from calling Google and from hindering automation.
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
];

export function chromiumOptions(moreArguments: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ??
    ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its executable.');
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--deny-permission-prompts',
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${UNWANTED_FEATURES.join()}`,
      ...moreArguments,
    ],
  };
}

export interface SignIn {
  role: Role;
  token: string;
}

interface PhoneOptions extends BrowserContextOptions {
  baseURL: string;
  apiUrl: string;
  /** Opens locked, behind the role's test PIN. */
  signedIn?: SignIn;
  /** Others who use the same device. */
  sharedWith?: SignIn[];
}

function storedSignIn({ role, token }: SignIn, index: number): [string, unknown][] {
  const pin = {
    salt: TEST_SALT,
    hash: testPinHash(role),
    serverHash: testPinHash(role),
    usesBiometrics: false,
    wrongTries: 0,
    waitUntil: 0,
  };
  const seat = index === 0 ? '' : `seat-${index + 1}.`;
  return [
    [`${seat}pataca.installed`, true],
    [`secret/${seat}pataca.sign-in`, { role, token }],
    [`secret/${seat}pataca.pin`, pin],
  ];
}

export function storedPeople(people: SignIn[], phoneName = 'phone'): { name: string; value: string }[] {
  const stored = people.flatMap(storedSignIn);
  if (people.length > 1) stored.push(['pataca.seats', people.length]);
  return stored.map(([key, value]) => ({
    name: `${phoneName}/${key}`,
    value: JSON.stringify({ version: 1, value }),
  }));
}

/** Runs in the page. Playwright's `storageState` would open a window and a process just for this. */
function storeAtFirstLaunch(stored: ReturnType<typeof storedPeople>): void {
  if (location.protocol !== 'http:' || sessionStorage.getItem('launched')) return;
  sessionStorage.setItem('launched', 'yes');
  for (const { name, value } of stored) localStorage.setItem(name, value);
}

/** Even a headless Chromium paints its tab strip, and a spinner in it for as long as a page loads. */
async function hideToolbars(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { windowId } = await session.send('Browser.getWindowForTarget');
  await session.send('Browser.setWindowBounds', { windowId, bounds: { windowState: 'fullscreen' } });
}

/** A blank page of phone size, with storage of its own. */
export async function newBrowserPhone(
  browser: Browser,
  { apiUrl, signedIn, sharedWith = [], ...options }: PhoneOptions,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Sao_Paulo',
    permissions: ['camera', 'microphone'],
    ...options,
  });
  await context.addInitScript(`globalThis.patacaApiUrl = ${JSON.stringify(apiUrl)}`);
  if (signedIn) await context.addInitScript(storeAtFirstLaunch, storedPeople([signedIn, ...sharedWith]));
  const page = await context.newPage();
  await hideToolbars(page);
  return page;
}

const MARK_KEYS: Record<string, string> = { '.': 'Decimal point', ',': 'Vírgula' };

/** Taps keys on the keypad that is in front. */
export async function tapKeys(page: Page, keys: string): Promise<void> {
  for (const key of keys)
    await page
      .getByRole('button', { name: MARK_KEYS[key] ?? key, exact: true })
      .last()
      .click();
}
