import { expect, test, vi } from 'vitest';

import { retryItem, selectTrouble, withdrawItem } from '@/features/outbox/outbox.service';
import { keepSending } from '@/features/outbox/send-queue';
import { wipeEndedSignIn } from '@/features/session/session.service';
import { reachabilityLearnt } from '@/store/connection.slice';

import { addChild } from '../support/api';
import { childsPhone, keptFilesOf, LONG_CLIP, PHOTO, queueOf, untilIdle } from '../support/childs-phone';
import { pairApp } from '../support/pair-app';
import { dropping, losingReplyTo, refusal } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test.each([
  ['before the upload', dropping('POST /uploads')],
  ['between upload and request', dropping('POST /requests')],
  ['after the server took it but before the reply', losingReplyTo('POST /requests')],
])('closing the app %s, for over a week, ends in one request with its attachments', async (_when, meddle) => {
  const { guardian, relay, app, ask, requests, relaunch } = await childsPhone(server);
  relay.meddle = meddle;
  await ask('Livro');
  await untilIdle(app);
  server.clock.advanceMinutes(8 * 24 * 60);
  await server.services.dueWork.catchUp();

  const next = await relaunch();
  await expect.poll(() => [queueOf(next), next.disk.files.size]).toEqual([[], 0]);
  expect(await requests()).toMatchObject([{ reason: 'Livro', status: 'pending' }]);
  const [{ justification }] = await requests();
  for (const path of [justification.audioPath, justification.photoPath])
    expect((await guardian.get(path)).http).toBe(200);
});

test('a queue made while the server was out of reach is sent in order at the next launch', async () => {
  const { relay, app, ask, requests, relaunch } = await childsPhone(server);
  relay.meddle = () => null;
  await ask('First', {});
  await expect.poll(() => app.getState().connection.reachable).toBe(false);
  await ask('Second', {});

  await relaunch();
  await expect.poll(requests).toMatchObject([{ reason: 'Second' }, { reason: 'First' }]);
});

test('a refused item stays with its reason and its file named, holds up nothing, and can be retried or discarded', async () => {
  const { app, ask, requests } = await childsPhone(server);
  const id = await ask('Long story', { audio: LONG_CLIP, photo: PHOTO });
  await ask('Short story');
  await expect.poll(requests).toMatchObject([{ reason: 'Short story' }]);
  await untilIdle(app);

  await app.dispatch(retryItem(id));
  expect(selectTrouble(app.getState(), id)).toEqual({
    problem: 'audio_too_long',
    file: 'audio',
    refused: true,
  });
  await app.dispatch(withdrawItem(id));
  expect([queueOf(app), await keptFilesOf(app)]).toEqual([[], []]);
});

test.each([
  [429, 'rate_limited'],
  [500, 'internal'],
])(
  'an upload that keeps getting %i says so, holds up nothing else, and goes by itself in the end',
  async (status, problem) => {
    const { relay, app, ask, requests } = await childsPhone(server);
    app.keep(keepSending());
    relay.meddle = (call, forward) => (call === 'POST /uploads' ? refusal(status, problem) : forward());
    const id = await ask('With a photo', { photo: PHOTO });
    await ask('Without', {});
    await expect
      .poll(() => selectTrouble(app.getState(), id))
      .toEqual({ problem, file: 'photo', refused: false });
    await expect.poll(requests).toMatchObject([{ reason: 'Without' }]);

    relay.mend();
    await expect.poll(requests).toMatchObject([{ reason: 'With a photo' }, { reason: 'Without' }]);
  },
);

test("the phone's own fault is reported once, however often it is met", async () => {
  const reportCrash = vi.fn();
  const { app, ask } = await childsPhone(server, { reportCrash });
  const fault = new Error('I/O error');
  app.phone.files.keptAsFormPart = () => Promise.reject(fault);
  const id = await ask('Livro');
  await untilIdle(app);
  await app.dispatch(retryItem(id));
  expect(selectTrouble(app.getState(), id)).toMatchObject({ problem: 'on_phone' });
  expect(reportCrash.mock.calls).toEqual([[fault]]);
});

test('at launch a kept file is deleted unless an item names it, even one that cannot be read', async () => {
  const { app, ask, relaunch } = await childsPhone(server);
  await ask('Refused', { audio: LONG_CLIP });
  await untilIdle(app);
  for (const name of ['stray.jpg', 'newer.jpg']) await app.phone.files.keep(name, PHOTO.uri);
  await app.phone.storage.write('pataca.queue.unreadable', '{"version":9,"value":["newer.jpg"]}');

  const next = await relaunch();
  await expect.poll(() => keptFilesOf(next)).toEqual([queueOf(app)[0].audio.keptName, 'newer.jpg']);
});

test('an item that could not be stored is not called queued', async () => {
  const { app, ask, requests } = await childsPhone(server, { reportCrash: () => undefined });
  app.phone.storage.write = () => Promise.reject(new Error('Disk full'));
  await expect(ask('Livro')).rejects.toThrow('Disk full');
  expect([queueOf(app), await keptFilesOf(app), await requests()]).toEqual([[], [], []]);
});

test.each([
  ['resumes for the same child', true, [{ reason: 'Livro' }]],
  ['is wiped for a sibling', false, []],
])('after unpairing, the queue %s', async (_what, sameChild, expected) => {
  const { guardian, child, app, ask, requests } = await childsPhone(server);
  app.dispatch(reachabilityLearnt(false));
  await ask('Livro');
  await app.dispatch(wipeEndedSignIn());

  const { id } = sameChild ? child : await addChild(server, guardian);
  await pairApp(app, (await guardian.post(`/children/${id}/pairing-code`)).pairingCode.code);
  app.keep(keepSending());
  await expect.poll(() => [queueOf(app), app.disk.files.size]).toEqual([[], 0]);
  expect(await requests()).toMatchObject(expected);
});
