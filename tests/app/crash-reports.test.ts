import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '@/device/sentry-crash.adapter';

// The real library, on timers that run by themselves and end with the test.
jest.mock('@sentry/react-native', () =>
  jest.useFakeTimers({ advanceTimers: true }).requireActual('@sentry/react-native'),
);

const DSN = 'http://key@127.0.0.1/1';
const PRIVATE = ['Luna', 'marina@example.com', 'R$86.50', 'secret-token'];
const send = jest.fn();

beforeEach(() => {
  globalThis.fetch = send.mockReset().mockResolvedValue({ status: 200, headers: new Headers() });
});
afterEach(() => Sentry.close());

async function crashWith(dsn) {
  const report = startCrashReports(dsn, 'pataca@1.0.0');
  Sentry.setUser({ email: PRIVATE[1] });
  Sentry.setExtra('state', PRIVATE);
  Sentry.addBreadcrumb({ message: PRIVATE.join() });
  report(
    Object.assign(new TypeError(PRIVATE.join(' '), { cause: new Error(PRIVATE[0]) }), {
      config: { headers: { Authorization: PRIVATE[3] } },
    }),
  );
  await Sentry.flush();
  return send.mock.calls.map(([, { body }]) => body).join();
}

test('with no DSN nothing is sent', async () => {
  expect(await crashWith(undefined)).toBe('');
});

test("a report carries the error's type and place, and no name, e-mail address, amount or token", async () => {
  const sent = await crashWith(DSN);
  expect(sent).toMatch(/"type":"TypeError".*"lineno":\d+/);
  for (const secret of PRIVATE) expect(sent).not.toContain(secret);
});

test("a report names the bundle's source map", async () => {
  // As Sentry's Metro plugin marks a bundle.
  globalThis._sentryDebugIds = { [new Error().stack]: 'c072def6-0b7c-4b3d-bef6-a53a0e2ebe57' };
  const event = JSON.parse((await crashWith(DSN)).split('\n').at(-1));
  const { filename } = event.exception.values.at(-1).stacktrace.frames.at(-1);
  expect(event.debug_meta.images).toEqual([
    { type: 'sourcemap', code_file: filename, debug_id: 'c072def6-0b7c-4b3d-bef6-a53a0e2ebe57' },
  ]);
});

test('an unreachable Sentry is passed over in silence', async () => {
  const complain = jest.spyOn(console, 'error');
  send.mockRejectedValue(new TypeError('Network request failed'));
  expect(await crashWith(DSN)).toContain('TypeError');
  expect(complain).not.toHaveBeenCalled();
});
