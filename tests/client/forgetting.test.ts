import { uploadIdOf } from '@pataca/domain';
import { expect, test } from 'vitest';

import { locateAttachment } from '@/features/outbox/locate-attachment';
import { catchUp } from '@/features/sync/catch-up';
import { stayLive } from '@/features/sync/stay-live';
import { commandsTracked } from '@/store/commands.slice';
import { draftKept } from '@/store/drafts.slice';
import { selectChild, selectEntries } from '@/store/family.selectors';
import { childForgotten } from '@/store/family.slice';
import { transferOrdered } from '@/store/transfers.slice';

import { addChild, newId } from '../support/api';
import { launchApp, signedInApp } from '../support/node-phone';
import { startRelay } from '../support/relay';
import { accept, invite } from '../support/second-guardian';
import { serverForFile } from '../support/servers';
import { savedDisk } from '../support/synced';
import { BIRTH_DATE, newTalkativeFamily, WORDS } from '../support/talkative-family';

const server = serverForFile();
const play = (app, path) =>
  app.dispatch(locateAttachment('audio', { uploadId: uploadIdOf(path), keptName: null }));

/** A phone that has synced, played the clip, and has a command and a transfer about the child in doubt. */
async function usedPhone({ child, files }, guardian) {
  const app = await signedInApp('guardian', guardian);
  await app.dispatch(catchUp());
  await play(app, files[0]);
  app.dispatch(
    commandsTracked([{ subject: 'card', childId: child.id, label: WORDS.name, stage: 'unconfirmed' }]),
  );
  app.dispatch(transferOrdered({ id: newId(), childId: child.id, amountCents: 1, note: WORDS.note }));
  expect(await tracesOn(app)).toContain(WORDS.explanation);
  return app;
}

async function tracesOn(app, more = []) {
  const { storage, files } = await savedDisk(app);
  const stored = [...storage.values()].join();
  return [
    ...[...Object.values(WORDS), BIRTH_DATE, ...more].filter((word) => stored.includes(word)),
    ...files.keys(),
  ];
}

/** Has the server answer the call now, and gives the function that lets the reply through. */
function holdReply(relay, start) {
  return new Promise((held) => {
    relay.meddle = async (call, forward) => {
      if (!call.startsWith(start)) return forward();
      relay.mend();
      const reply = await forward();
      await new Promise(held);
      return reply;
    };
  });
}

test("a removed guardian's phones forget the child, at once or at the next sync, and keep the sibling", async () => {
  const family = await newTalkativeFamily(server);
  const { guardian, child, second } = family;
  const sibling = await addChild(server, guardian);
  await accept(second, await invite(sibling, second));
  const [online, away] = [await usedPhone(family, second), await usedPhone(family, second)];
  online.keep(stayLive());

  await second.remove();
  await expect.poll(() => tracesOn(online, [child.id])).toEqual([]);
  const back = await launchApp(server.url, await savedDisk(away));
  expect(await back.dispatch(catchUp())).toBe(true);
  expect(await tracesOn(back, [child.id])).toEqual([]);
  expect(back.getState().family).toMatchObject({ children: [{ id: sibling.id }], untoldLoss: true });

  await accept(second, await invite(child, second));
  await expect.poll(() => selectEntries(online.getState(), child.id)).toEqual(await child.entries());
});

test.each(['GET /children', 'GET /statement'])(
  'a reply to %s from before the removal brings nothing back',
  async (call) => {
    const family = await newTalkativeFamily(server);
    const relay = await startRelay(server.url);
    const app = await usedPhone(family, family.second.with({ url: relay.url }));
    await family.child.receive(1, { note: WORDS.note });
    const holding = holdReply(relay, call);
    const syncing = app.dispatch(catchUp());
    const letThrough = await holding;

    await family.second.remove();
    app.dispatch(childForgotten(family.child.id));
    letThrough();
    await syncing;
    expect(await tracesOn(app, [family.child.id])).toEqual([]);
  },
);

test('erased media leaves the phone at its next sync, also a file that was on its way', async () => {
  const family = await newTalkativeFamily(server);
  const relay = await startRelay(server.url);
  const app = await usedPhone(family, family.second.with({ url: relay.url }));
  const holding = holdReply(relay, 'GET /uploads');
  const downloading = play(app, family.files[1]);
  const letThrough = await holding;

  await family.erase('media');
  await app.dispatch(catchUp());
  letThrough();
  await expect(downloading).rejects.toMatchObject({ code: 'not_found' });
  expect([app.disk.files.size, await tracesOn(app, ['/uploads/'])]).toEqual([
    0,
    expect.not.arrayContaining(['/uploads/']),
  ]);
});

test("on the child's phone it takes the recorder's own files too, unless a draft still needs them", async () => {
  const { child, erase } = await newTalkativeFamily(server);
  const app = await signedInApp('child', child);
  async function filesAfterErasure() {
    app.disk.files.set('recorder/clip.m4a', 'voice');
    await erase('media');
    await app.dispatch(catchUp());
    return app.disk.files.size;
  }
  expect(await filesAfterErasure()).toBe(0);
  app.dispatch(draftKept({ name: 'ask', values: {}, attachments: { audio: { uri: 'recorder/clip.m4a' } } }));
  expect(await filesAfterErasure()).toBe(1);
  expect((await launchApp(server.url, await savedDisk(app))).disk.files.size).toBe(0);
});

test('a phone that slept through an erasure, and wakes to a later charge, keeps only the nameless account', async () => {
  const family = await newTalkativeFamily(server);
  const app = await usedPhone(family, family.guardian);
  await family.closeAndSettle();
  await family.erase('everything');
  await family.clear(300);

  expect(await app.dispatch(catchUp())).toBe(true);
  expect(await tracesOn(app)).toEqual([]);
  expect(selectChild(app.getState(), family.child.id)).toMatchObject({
    firstName: '•••• 4821',
    balanceCents: -300,
  });
});
