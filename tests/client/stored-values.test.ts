import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { wipeEndedSignIn } from '@/features/session/session.service';
import { storedValue } from '@/store/stored-value';

import { launchApp, signedInApp } from '../support/node-phone';

const NO_SERVER = { url: '', token: 'token' };
const saveNow = (app) => app.dispatch((_dispatch, _getState, { save }) => save());

async function relaunched(app, stored = {}) {
  const disk = structuredClone(app.disk);
  for (const [name, text] of Object.entries(stored)) disk.storage.set(`pataca.${name}`, text);
  const next = await launchApp(NO_SERVER.url, disk, { reportCrash: vi.fn() });
  await saveNow(next);
  return next;
}

test('a value goes through only the upgrade steps that came after it was written', async () => {
  const { storage } = (await launchApp(NO_SERVER.url)).phone;
  const steps = [(reais) => reais * 100, (cents) => ({ cents })];
  const newest = storedValue('amount', z.object({ cents: z.int() }), steps);

  for (const [writer, value] of [
    [storedValue('amount', z.number()), 12],
    [storedValue('amount', z.int(), steps.slice(0, 1)), 1_200],
    [newest, { cents: 1_200 }],
  ]) {
    await writer.write(storage, value);
    expect(await newest.read(storage)).toEqual({ cents: 1_200 });
  }
});

test.each([
  ['cut short', '{"version":1,"value":[{"id":"0b1'],
  ['of the wrong shape', '{"version":1,"value":[7]}'],
  ['from a newer app', '{"version":99,"value":[]}'],
])('a queue and transfers that are %s are kept aside and reported once', async (_how, text) => {
  const app = await relaunched(await signedInApp('child', NO_SERVER), { queue: text, transfers: text });
  expect(app.phone.reportCrash).toHaveBeenCalledTimes(2);

  const later = await relaunched(app);
  expect(later.phone.reportCrash).not.toHaveBeenCalled();
  expect(later.getState().unreadable).toEqual(['queue', 'transfers']);
  expect(later.disk.storage.get('pataca.queue.unreadable')).toBe(text);
  expect(later.disk.storage.get('pataca.transfers.unreadable')).toBe(text);
});

test('a second unreadable value does not replace the first', async () => {
  const app = await relaunched(await signedInApp('child', NO_SERVER), { queue: 'first' });
  const later = await relaunched(app, { queue: 'second' });
  expect(later.disk.storage.get('pataca.queue.unreadable')).toBe('first\nsecond');
});

test("signing out removes a family's unreadable data too", async () => {
  const app = await relaunched(await signedInApp('guardian', NO_SERVER), { cache: '{"name":"Luna' });
  expect(app.getState().unreadable).toEqual([]);
  await app.dispatch(wipeEndedSignIn());
  await expect.poll(() => [...app.disk.storage.values()].join()).not.toContain('Luna');
});
