import { setTimeout as realSleep } from 'node:timers/promises';

import { jest } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';

/** The app's clock is Jest's and the server's is real, so both are let run. */
export async function until(check) {
  for (const deadline = jest.getRealSystemTime() + 30_000; ;) {
    try {
      return await check();
    } catch (error) {
      if (jest.getRealSystemTime() > deadline) throw error;
      await act(() => realSleep(10).then(() => jest.advanceTimersByTimeAsync(50)));
    }
  }
}

const find = (query, words) =>
  until(() => {
    const found = screen[query](words).at(-1);
    if (!found) throw new Error(`The screen doesn't show ${words}`);
    return found;
  });

export const sees = (words) => find('queryAllByText', words);
export async function tap(label) {
  const target = await find('queryAllByLabelText', label);
  await act(async () => void fireEvent.press(target));
}
export async function keys(digits) {
  for (const digit of digits) await tap(digit);
}
