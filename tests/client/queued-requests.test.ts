import { expect, test } from 'vitest';

import { keepSending } from '@/features/outbox/send-queue';
import { selectUnseenAnswers } from '@/features/requests/request.selectors';
import { cancelRequest } from '@/features/requests/request.service';
import { selectShownRequest } from '@/features/requests/shown-request';
import { catchUp } from '@/features/sync/catch-up';
import { reachabilityLearnt } from '@/store/connection.slice';
import { answerSeen } from '@/store/family.slice';

import { times } from '../support/api';
import { childsPhone, queueOf, untilIdle } from '../support/childs-phone';
import { losingReplyTo, refusal } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const standingOf = (app, id) => selectShownRequest(app.getState(), id)?.standing;

test('cancelling a queued request cancels it on the server if it got there, and sends nothing if it never left', async () => {
  const { relay, app, ask, requests, relaunch } = await childsPhone(server);
  relay.meddle = losingReplyTo('POST /requests');
  await ask('Got there');
  await untilIdle(app);
  app.dispatch(reachabilityLearnt(false));
  await ask('Never left');
  for (const { id } of queueOf(app)) await app.dispatch(cancelRequest(id));

  const next = await relaunch();
  await expect.poll(() => queueOf(next)).toEqual([]);
  expect(await requests()).toMatchObject([{ reason: 'Got there', status: 'cancelled' }]);
});

test('a request cancelled offline is not called cancelled, and shows as approved if the guardian pays first', async () => {
  const { guardian, child, app, relaunch } = await childsPhone(server);
  const { id } = (await child.ask(3000)).request;
  await app.dispatch(catchUp());
  app.dispatch(reachabilityLearnt(false));
  await app.dispatch(cancelRequest(id));
  expect(standingOf(app, id)).toBe('cancelling');

  await guardian.post(`/requests/${id}/decision`, { decision: 'approve' });
  const next = await relaunch();
  await expect.poll(() => [standingOf(next, id), queueOf(next)]).toEqual(['approved', []]);
});

test('a request that reaches the server after its own cancellation is refused, so that nobody can pay it', async () => {
  const { relay, app, ask, requests } = await childsPhone(server);
  const held = new Promise(
    (resolve) => (relay.meddle = (_call, forward) => (relay.mend(), resolve(forward))),
  );
  const id = await ask('Late', {});
  await untilIdle(app);
  await app.dispatch(cancelRequest(id));
  await expect.poll(() => queueOf(app)).toEqual([]);

  const deliver = await held;
  expect([(await deliver()).status, await requests()]).toEqual([409, []]);
});

test('an upload that hangs holds up no cancellation', async () => {
  const { child, relay, app, ask } = await childsPhone(server);
  const { id } = (await child.ask(3000)).request;
  await app.dispatch(catchUp());
  relay.meddle = (call, forward) => (call === 'POST /uploads' ? new Promise(() => undefined) : forward());
  await ask('Slow');
  await app.dispatch(cancelRequest(id));
  await expect.poll(() => standingOf(app, id)).toBe('cancelled');
});

test('a sixth request waits for the cancellation that makes room for it', async () => {
  const { child, relay, app, ask } = await childsPhone(server);
  const [{ request }] = await times(5, () => child.ask(100));
  await app.dispatch(catchUp());
  relay.meddle = (call, forward) => (call.endsWith('/cancel') ? refusal(500, 'internal') : forward());
  await app.dispatch(cancelRequest(request.id));
  const id = await ask('Sixth', {});
  await untilIdle(app);
  expect(standingOf(app, id)).toBe('queued');

  relay.mend();
  app.keep(keepSending());
  await expect.poll(() => standingOf(app, id)).toBe('pending');
});

test('seeing one answer leaves the others unseen, whichever came first', async () => {
  const { guardian, child, app } = await childsPhone(server);
  await app.dispatch(catchUp());
  for (const reason of ['One', 'Two', 'Three'])
    await guardian.post(`/requests/${(await child.ask(100, { reason })).request.id}/decision`, {
      decision: 'decline',
    });
  await app.dispatch(catchUp());
  const unseen = () => selectUnseenAnswers(app.getState());

  for (const [seen, left] of [
    ['Two', ['Three', 'One']],
    ['One', ['Three']],
    ['Three', []],
  ]) {
    app.dispatch(answerSeen(unseen().find(({ reason }) => reason === seen)));
    expect(unseen().map(({ reason }) => reason)).toEqual(left);
  }
  expect(app.getState().family.feeds[child.id].laterAnswersSeen).toEqual([]);
});
