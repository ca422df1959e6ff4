import { test as base, expect } from '@playwright/test';

import { newBrowserPhone, tapKeys, TEST_PINS, testPinHash } from '../../dev/browser-phone';
import { startDevServer } from '../../dev/server/dev-server';
import { serveWebApp } from '../../dev/web-app';

import { newDatabase } from './database';
import { idOf } from './second-guardian';

/** Chromium itself logs each refusal and lost connection that a test brings about. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

/** Runs in the page. */
function pressKeys(keys) {
  for (const key of keys) document.querySelector(`[role=button][aria-label="${key}"]`).click();
}

function handle(page, role) {
  const byRole = (kind) => (name) => page.getByRole(kind, { name, exact: true }).last();
  const phone = {
    page,
    button: byRole('button'),
    heading: byRole('heading'),
    text: (words) => page.getByText(words, { exact: true }).filter({ visible: true }).last(),
    field: (label) => page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last(),
    toggle: (name) => page.getByRole('switch', { name: new RegExp(`^${name}`) }),
    tab: (name) => page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }),
    rows: page.getByTestId('statement').getByTestId('entry-row'),
    balance: page.getByTestId('balance').last(),
    tap: (name) => phone.button(name).click(),
    open: (tab) => phone.tab(tab).click(),
    choose: (name) => byRole('radio')(name).click(),
    keys: (digits) => tapKeys(page, digits),
    sees: (words, options) => expect(phone.text(words)).toBeVisible(options),
    seesViewfinder: () =>
      page.waitForFunction(
        () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
      ),
    setOffline: (offline) => page.context().setOffline(offline),
    async confirm() {
      await expect(page.getByRole('dialog')).toBeVisible();
      await tapKeys(page, TEST_PINS[role]);
    },
    /** The first tap waits for the lock. The others, which every test would repeat, skip the pointer. */
    async launch(path = '/') {
      const [first, ...others] = TEST_PINS[role];
      await page.goto(path);
      await tapKeys(page, first);
      await page.evaluate(pressKeys, others);
    },
    /** As the phone's own switching between apps looks to the page. */
    setInFront: (inFront) =>
      page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        inFront ? 'visible' : 'hidden',
      ),
  };
  return phone;
}

export const test = base.extend({
  server: [
    async ({ browserName: _any }, provide) => {
      const database = await newDatabase();
      const server = await startDevServer({ databaseUrl: database.url });
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
  site: [
    async ({ browserName: _any }, provide) => {
      const site = await serveWebApp();
      await provide(site);
      site.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens phones, and fails the test on a console error or a request that leaves loopback. */
  async phones({ browser, server, site }, provide) {
    const [pages, troubles] = [[], []];
    async function open({ browser: own = browser, before, ...options }, signedIn) {
      const page = await newBrowserPhone(own, {
        baseURL: site.url,
        apiUrl: server.url,
        signedIn,
        ...options,
      });
      pages.push(page);
      page.on('pageerror', (error) => troubles.push(error.message));
      page.on(
        'console',
        (message) =>
          message.type() === 'error' && !NETWORK_LOG.test(message.text()) && troubles.push(message.text()),
      );
      page.on(
        'request',
        (request) => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && troubles.push(request.url()),
      );
      await before?.(page);
      return handle(page, signedIn?.role);
    }
    async function signedIn(role, { token }, { path, ...options } = {}) {
      const phone = await open(options, { role, token });
      await phone.launch(path);
      return phone;
    }

    await provide({
      async fresh(options = {}) {
        const phone = await open(options);
        await phone.page.goto('/');
        return phone;
      },
      child: (child, options) => signedIn('child', child, options),
      /** A device that these children share, asking who is there. */
      async shared(children, options) {
        const [first, ...sharedWith] = children.map(({ token, role = 'child' }) => ({ role, token }));
        const phone = await open({ ...options, sharedWith }, first);
        await phone.page.goto('/');
        return phone;
      },
      async guardian(guardian, options) {
        const guardianId = await idOf(guardian);
        const token = await server.signIn({ guardianId, childId: null }, testPinHash('guardian'));
        return signedIn('guardian', { token }, options);
      },
    });
    server.clock.reset();
    await Promise.all(pages.map((page) => page.context().close()));
    expect(troubles).toEqual([]);
  },
});

export const blockSocket = (page) => page.routeWebSocket(/stream/, (socket) => socket.close());
