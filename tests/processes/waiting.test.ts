import { hashPassword } from '@pataca/server/features/sign-in/passwords';
import { RateLimits } from '@pataca/server/platform/rate-limits';
import { Share } from '@pataca/server/platform/share';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openMemoryStorage } from '../../dev/server/memory/memory-storage';
import { tally, times } from '../support/api';

const MINUTE = 60_000;
const outcomeOf = (work) =>
  work.then(
    () => ({ outcome: 'ok' }),
    ({ code }) => ({ outcome: code }),
  );

function stopTheClock() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
}

test('work that waits too long for its turn is refused and never starts, and a failure passes the turn on', async () => {
  stopTheClock();
  const share = new Share({ atOnce: 1, mostWaiting: 5, longestWaitMs: 1000 });
  const started = [];
  const slow = share.take(
    'ana',
    () => new Promise((_, reject) => setTimeout(reject, 1500, { code: 'failed' })),
  );
  const replies = [outcomeOf(slow), outcomeOf(share.take('ana', async () => started.push('early')))];
  await vi.advanceTimersByTimeAsync(1000);
  replies.push(outcomeOf(share.take('ana', async () => started.push('late'))));
  await vi.advanceTimersByTimeAsync(500);

  expect((await Promise.all(replies)).map(({ outcome }) => outcome)).toEqual([
    'failed',
    'rate_limited',
    'ok',
  ]);
  expect(started).toEqual(['late']);
});

test('passwords are hashed one at a time, and those that wait five seconds are refused', async () => {
  stopTheClock();
  const replies = times(5, () => outcomeOf(hashPassword('correct horse')));
  vi.advanceTimersByTime(5000);
  expect(tally(await replies)).toEqual({ ok: 1, rate_limited: 4 });
});

test.each([0, 20, 45, 59])(
  "an address that asks for codes without pause, from minute %i, never uses up the owner's",
  async (firstMinute) => {
    stopTheClock();
    const limits = new RateLimits(openMemoryStorage().createLimiter);
    const ask = (address) => outcomeOf(limits.spendForEmail('codeMail', 'ana@example.com', address));
    const owners = [];
    for (let minute = 0; minute < 240; minute++) {
      if (minute >= firstMinute) await times(5, () => ask('stranger'));
      if (minute % 25 === 0) owners.push(await ask('owner'));
      await vi.advanceTimersByTimeAsync(MINUTE);
    }
    expect(tally(owners)).toEqual({ ok: 10 });
  },
);
