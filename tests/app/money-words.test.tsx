import { expect, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import release1 from '../fixtures/phone-format-1.json';

import { phoneThatStored } from './support/phone';
import { keys, sees } from './support/screen';

const SAVINGS = 'Another R$10.00 is in the piggy bank.';

/** The guardian has R$8.60. Luna has saved R$10 of her R$41.50, and asks for R$30. */
const open = (role, path) =>
  phoneThatStored(role, path, ({ guardian, children: [luna] }) => {
    if (guardian) guardian.balanceCents = 860;
    Object.assign(luna, { savedCents: 1000, availableCents: 3150 });
  });

test("Send mentions the child's savings beside the child's money, and not beside the guardian's", async () => {
  await open('guardian', '/send');
  await keys('5');
  await sees('Luna will have R$36.50 · no fee');
  expect(screen.getByText(SAVINGS)).toBeOnTheScreen();
  await keys('0');
  await sees('You have only R$8.60 in the bank');
  expect(screen.queryByText(SAVINGS)).toBeNull();
});

test('Approve does not offer more than the bank balance', async () => {
  await open('guardian', `/request/${release1.requestId}/approve`);
  await sees('You have only R$8.60 in the bank');
  expect(screen.queryByText(/You can send/)).toBeNull();
});

test("the child's statement accounts for what was saved", async () => {
  await open('child', '/statement');
  expect(await sees('Another R$10 is in the piggy bank.')).toBeOnTheScreen();
});

test.each([
  ['card_purchase', 1],
  ['card_decline', 0],
])('a guardian is told that an entry of kind %s awaits an explanation %i times', async (kind, times) => {
  const { childId, entryId } = release1;
  await phoneThatStored('guardian', `/entry/${entryId}`, ({ entries }) => (entries[childId][0].kind = kind));
  await sees('Padaria Estrela');
  expect(screen.queryAllByText("Luna hasn't explained this yet.")).toHaveLength(times);
});
