import { expect, test } from 'vitest';

import { NO_ATTACHMENTS } from '@/features/outbox/attachment';
import { enqueue, retryItem, withdrawItem } from '@/features/outbox/outbox.service';
import { keepSending } from '@/features/outbox/send-queue';
import { wipePhone } from '@/features/session/session.service';
import { reachabilityLearnt } from '@/store/connection.slice';

import { addChild, fixture, newFamily } from '../support/api';
import { launchApp, signedInApp } from '../support/node-phone';
import { pairApp } from '../support/pair-app';
import { smallJpeg } from '../support/photos';
import { dropping, losingReplyTo, startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const queueOf = (app) => app.getState().outbox.items;
const untilStalled = (app) => expect.poll(() => app.getState().outbox.sending).toBe(false);

async function childsPhone() {
  const { guardian, child } = await newFamily(server);
  const relay = await startRelay(server.url);
  const app = await signedInApp('child', child.with({ url: relay.url }), { reportCrash: () => undefined });
  app.disk.files
    .set('cache/photo', await smallJpeg())
    .set('cache/clip', fixture('iphone.m4a'))
    .set('cache/long', fixture('62-seconds.m4a'));
  return {
    guardian,
    child,
    relay,
    app,
    ask: (
      reason,
      files = { audio: { uri: 'cache/clip', seconds: 2 }, photo: { uri: 'cache/photo', seconds: null } },
    ) => app.dispatch(enqueue(child.id, { kind: 'request', amountCents: 3000, reason }, files)),
    requests: async () => (await guardian.get('/requests')).requests,
    async relaunch() {
      await app.phone.files.clearCache();
      const next = await launchApp(server.url, structuredClone(app.disk));
      next.keep(keepSending());
      return next;
    },
  };
}

test.each([
  ['before the upload', dropping('POST /uploads')],
  ['between upload and request', dropping('POST /requests')],
  ['after the server took it but before the reply', losingReplyTo('POST /requests')],
])('closing the app %s, for over a week, ends in one request with its attachments', async (_when, meddle) => {
  const { guardian, relay, app, ask, requests, relaunch } = await childsPhone();
  relay.meddle = meddle;
  await ask('Livro');
  await untilStalled(app);
  server.clock.advanceMinutes(8 * 24 * 60);
  await server.services.uploadService.sweep();

  const next = await relaunch();
  await expect.poll(() => [queueOf(next), next.disk.files.size]).toEqual([[], 0]);
  expect(await requests()).toMatchObject([{ reason: 'Livro', status: 'pending' }]);
  const [{ justification }] = await requests();
  for (const path of [justification.audioPath, justification.photoPath])
    expect((await guardian.get(path)).http).toBe(200);
});

test('a queue made after a timeout is sent in order at the next launch, though the network never changed', async () => {
  const { relay, app, ask, requests, relaunch } = await childsPhone();
  relay.meddle = () => new Promise(() => undefined);
  await ask('First', NO_ATTACHMENTS);
  await expect.poll(() => app.getState().connection.reachable, { timeout: 20_000 }).toBe(false);
  await ask('Second');

  await relaunch();
  await expect.poll(requests).toMatchObject([{ reason: 'Second' }, { reason: 'First' }]);
});

test('a refused item stays with its reason, holds up nothing, and can be retried or discarded', async () => {
  const { app, ask, requests } = await childsPhone();
  await ask('Long story', { audio: { uri: 'cache/long', seconds: 62 }, photo: null });
  await ask('Short story');
  await expect
    .poll(() => app.getState().outbox)
    .toMatchObject({ sending: false, items: [{ refusal: 'audio_too_long' }] });
  expect(await requests()).toMatchObject([{ reason: 'Short story' }]);

  await app.dispatch(retryItem(queueOf(app)[0].id));
  expect(queueOf(app)).toMatchObject([{ refusal: 'audio_too_long' }]);
  await app.dispatch(withdrawItem(queueOf(app)[0].id));
  expect([queueOf(app), [...app.disk.files.keys()].filter((uri) => uri.startsWith('kept'))]).toEqual([
    [],
    [],
  ]);
});

test('cancelling a queued request cancels it on the server if it got there, and sends nothing if it never left', async () => {
  const { relay, app, ask, requests, relaunch } = await childsPhone();
  relay.meddle = losingReplyTo('POST /requests');
  await ask('Got there');
  await untilStalled(app);
  await ask('Never left');
  for (const { id } of queueOf(app)) await app.dispatch(withdrawItem(id));

  const next = await relaunch();
  await expect.poll(() => queueOf(next)).toEqual([]);
  expect(await requests()).toMatchObject([{ reason: 'Got there', status: 'cancelled' }]);
});

test('a new explanation takes the place of a refused one for the same purchase', async () => {
  const { child, app } = await childsPhone();
  await child.giveCard();
  await child.buy(100);
  const [{ id: entryId }] = await child.entries();
  const explain = (text, audio) =>
    app.dispatch(enqueue(child.id, { kind: 'explanation', entryId, text }, { audio, photo: null }));
  await explain('First', { uri: 'cache/long', seconds: 62 });
  await expect.poll(() => queueOf(app)).toMatchObject([{ refusal: 'audio_too_long' }]);

  await explain('Second', null);
  await expect.poll(() => queueOf(app)).toEqual([]);
  expect((await child.entries())[0].justification.text).toBe('Second');
});

test('an item that could not be stored is not called queued', async () => {
  const { app, ask, requests } = await childsPhone();
  app.phone.storage.write = () => Promise.reject(new Error('Disk full'));
  await expect(ask('Livro')).rejects.toThrow('Disk full');
  expect([queueOf(app), await requests()]).toEqual([[], []]);
});

test.each([
  ['resumes for the same child', true, [{ reason: 'Livro' }]],
  ['is wiped for a sibling', false, []],
])('after unpairing, the queue %s', async (_what, sameChild, expected) => {
  const { guardian, child, app, ask, requests } = await childsPhone();
  app.dispatch(reachabilityLearnt(false));
  await ask('Livro');
  await app.dispatch(wipePhone());

  const { id } = sameChild ? child : await addChild(server, guardian);
  await pairApp(app, (await guardian.post(`/children/${id}/pairing-code`)).pairingCode.code);
  app.keep(keepSending());
  await expect.poll(() => [queueOf(app), app.disk.files.size]).toEqual([[], 0]);
  expect(await requests()).toMatchObject(expected);
});
