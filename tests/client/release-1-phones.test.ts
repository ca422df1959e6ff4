import { expect, test } from 'vitest';

import { judgePin } from '@/features/lock/pin-tries';
import { keepSending } from '@/features/outbox/send-queue';
import { selectOwnName } from '@/features/session/person';

import { fixture, newFamily } from '../support/api';
import { keptFilesOf, queueOf } from '../support/childs-phone';
import { launchApp } from '../support/node-phone';
import { smallJpeg } from '../support/photos';
import { serverForFile } from '../support/servers';

const server = serverForFile();

/** What release 1's app stored for that role. `renamed` pairs its ids and tokens with this server's. */
function phoneOf(role, renamed = []) {
  const text = renamed.reduce((all, ids) => all.replaceAll(...ids), String(fixture('release-1/phones.json')));
  const { pin, storage, secrets } = JSON.parse(text)[role];
  return {
    pin,
    stored: (name) => JSON.parse({ ...storage, ...secrets }[`pataca.${name}`]).value,
    disk: {
      storage: new Map(Object.entries(storage)),
      secrets: new Map(Object.entries(secrets)),
      files: new Map(),
    },
  };
}

test.each([
  ['guardian', 'Marina', 'pt'],
  ['child', 'Luna', 'en'],
])("a %s's phone that release 1 filled opens whole with no network", async (role, name, language) => {
  const { pin, stored, disk } = phoneOf(role);
  const app = await launchApp('', disk);
  const { guardian, children, entries, requests } = stored('cache');
  expect(app.getState()).toMatchObject({
    session: { role, locked: true },
    language: { chosen: language },
    connection: { syncedAt: stored('synced-at') },
    family: { guardian, children, entries, requests },
    transfers: stored('transfers'),
    outbox: { items: stored('queue') },
    unreadable: [],
  });
  expect(selectOwnName(app.getState())).toBe(name);
  expect((await app.dispatch(judgePin(pin))).right).toBe(true);
});

test("release 1's queued request, explanation and cancellation each arrive once, with their files", async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  const { stored } = phoneOf('child');
  const [cancelled, request, explanation] = stored('queue');
  await child.ask(500, { id: cancelled.id, reason: 'Toy' });
  const { disk } = phoneOf('child', [
    [stored('sign-in').token, child.token],
    [request.childId, child.id],
    [explanation.message.entryId, (await child.entries())[0].id],
  ]);
  disk.files.set(`kept/${request.photo.keptName}`, await smallJpeg());
  for (const { audio } of [request, explanation])
    disk.files.set(`kept/${audio.keptName}`, fixture('iphone.m4a'));

  const app = await launchApp(server.url, disk);
  app.keep(keepSending());
  await expect.poll(async () => [queueOf(app), await keptFilesOf(app)]).toEqual([[], []]);
  const pathOf = ({ uploadId }) => `/uploads/${uploadId}`;
  expect((await guardian.get('/requests')).requests).toMatchObject([
    {
      reason: 'Snack',
      justification: { audioPath: pathOf(request.audio), photoPath: pathOf(request.photo) },
    },
    { reason: 'Toy', status: 'cancelled' },
  ]);
  expect((await child.entries())[0].justification).toMatchObject({
    text: 'Pão de queijo',
    audioPath: pathOf(explanation.audio),
  });
});
