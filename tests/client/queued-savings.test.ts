import { expect, test } from 'vitest';

import { enqueueForGoal, selectQueuedCents, selectSavableCents } from '@/features/goals/saving.service';
import { newsIn } from '@/features/notifications/news';
import { selectUnseenAnswers } from '@/features/requests/request.selectors';
import { selectShownRequests } from '@/features/requests/shown-request';
import { catchUp } from '@/features/sync/catch-up';
import { CATALOGUES } from '@/i18n/use-texts';
import { reachabilityLearnt } from '@/store/connection.slice';
import { selectOwnAccount } from '@/store/family.selectors';

import { newCardHolder } from '../support/card-holder';
import { childsPhone, queueOf, untilIdle } from '../support/childs-phone';
import { signedInApp } from '../support/node-phone';
import { losingReplyTo } from '../support/relay';
import { giveGoal } from '../support/saving-family';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const accountOn = (app) => selectOwnAccount(app.getState());

/** The child has R$50, a goal of R$300 and one of R$10. */
async function saversPhone() {
  const phone = await childsPhone(server);
  const { app } = phone;
  await giveGoal(phone, 0);
  await giveGoal(phone, 0, { targetCents: 1000 });
  await app.dispatch(catchUp());
  const [large, small] = accountOn(app).goals;
  return { ...phone, large, small, save: (goal, cents) => app.dispatch(enqueueForGoal('save', goal, cents)) };
}

test('savings queued offline leave less to save, in that goal and in the others, and all arrive after a restart', async () => {
  const { app, large, small, save, relaunch } = await saversPhone();
  const savable = () => [large, small].map((goal) => selectSavableCents(app.getState(), goal));
  app.dispatch(reachabilityLearnt(false));
  for (let coins = 0; coins < 7; coins++) await save(small, 100);
  expect(savable()).toEqual([4300, 300]);
  await save(large, 4100);
  expect(savable()).toEqual([200, 200]);
  expect(accountOn(app)).toMatchObject({ availableCents: 5000, savedCents: 0 });
  expect(selectShownRequests(app.getState())).toEqual([]);

  const next = await relaunch();
  await expect.poll(() => queueOf(next)).toEqual([]);
  expect(accountOn(next)).toMatchObject({
    availableCents: 200,
    goals: [{ savedCents: 4100 }, { savedCents: 700 }],
  });
  expect([selectShownRequests(next.getState()), selectUnseenAnswers(next.getState())]).toEqual([[], []]);
});

test('a saving whose reply is lost goes in once', async () => {
  const { child, relay, app, large, save, relaunch } = await saversPhone();
  relay.meddle = losingReplyTo('POST /requests');
  await save(large, 500);
  await untilIdle(app);
  expect(queueOf(app)).toHaveLength(1);

  const next = await relaunch();
  await expect.poll(() => queueOf(next)).toEqual([]);
  expect([accountOn(next).savedCents, (await child.state()).savedCents]).toEqual([500, 500]);
});

test('a saving whose money was spent meanwhile is shown as refused, and holds up no other', async () => {
  const { child, app, large, save, relaunch } = await saversPhone();
  app.dispatch(reachabilityLearnt(false));
  const id = await save(large, 4000);
  await save(large, 1000);
  await child.buy(2000);

  const next = await relaunch();
  await expect.poll(() => queueOf(next)).toMatchObject([{ id, refusal: 'insufficient_balance' }]);
  expect(selectShownRequests(next.getState())).toMatchObject([{ id, kind: 'save', standing: 'unsent' }]);
  expect([selectQueuedCents(next.getState()), accountOn(next).savedCents]).toEqual([0, 1000]);
});

test.each([
  [4150, "A charge took R$1.50 from Luna's piggy bank"],
  [4000, 'Luna spent R$40.00'],
])('with 10 of 50 reais saved, a late charge of %i centavos is told as "%s"', async (cents, title) => {
  const family = await newCardHolder(server);
  await giveGoal(family, 1000);
  const app = await signedInApp('guardian', family.guardian);
  await app.dispatch(catchUp());
  const before = app.getState();
  await family.clear(cents);
  const { child } = await family.child.get('/me');
  const { entries } = await family.child.get(`/statement?childId=${child.id}`);
  expect(newsIn({ childId: child.id, child, entries, requests: [] }, before, CATALOGUES.en).title).toBe(
    title,
  );
});
