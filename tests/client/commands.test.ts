import { afterEach, expect, test, vi } from 'vitest';

import { actOnCard } from '@/features/card/card-commands';
import { describeCommand } from '@/features/commands/describe-command';
import { sendCommand } from '@/features/commands/send-command';
import { unpairDevice } from '@/features/pairing/pairing-commands';
import { approveRequest } from '@/features/requests/answer-commands';
import { givePass } from '@/features/rescue/pass-commands';
import { restrict, selectUnsaved } from '@/features/restrictions/restriction-commands';
import { CATALOGUES } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';

import { newId } from '../support/api';
import { dropping, refusal } from '../support/relay';
import { serverForFile } from '../support/servers';
import { sceneFor } from '../support/write-faults';

const server = serverForFile();
afterEach(() => vi.useRealTimers());

async function guardiansPhone() {
  const scene = await sceneFor(server, { family: { bankCents: 6000, childCents: 5000 } });
  const { child, guardian, relay } = scene;
  const send = (command) => scene.app.dispatch(sendCommand(command, guardian.pinHash));
  const notices = () => scene.app.getState().commands.map((each) => describeCommand(each, CATALOGUES.en));
  return Object.assign(scene, {
    send,
    notices,
    titles: () => notices().map(({ title }) => title),
    flip: (restriction, allowed) => send(restrict(scene.app.getState(), child.id, restriction, allowed)),
    card: (action) => send(actOnCard(child.id, child.cardId, action)),
    /** Writes wait in the list that this gives. Calling one delivers it. */
    holdWrites() {
      const held = [];
      relay.meddle = (call, forward) =>
        call.startsWith('GET') ? forward() : new Promise((reply) => held.push(() => forward().then(reply)));
      return held;
    },
  });
}

test.each([
  ['in order', [0, 1, 2]],
  ['last first', [2, 1, 0]],
  ['middle first', [1, 0, 2]],
])('the last choice of each switch stands when the calls arrive %s', async (_how, order) => {
  const { app, child, relay, flip, holdWrites } = await guardiansPhone();
  const held = holdWrites();
  const saves = [];
  for (const choice of [
    ['toys_games', false],
    ['abroad', true],
    ['toys_games', true],
  ]) {
    saves.push(flip(...choice));
    await expect.poll(() => held.length).toBe(saves.length);
  }
  expect(selectUnsaved(app.getState(), child.id)).toEqual({ toys_games: true, abroad: true });

  relay.mend();
  for (const index of order) await held[index]();
  await Promise.all(saves);
  const wanted = { allowAbroad: true, categories: { toys_games: true } };
  expect([await child.state(), selectChild(app.getState(), child.id)]).toMatchObject([wanted, wanted]);
  expect(selectUnsaved(app.getState(), child.id)).toEqual({});
});

test('after a restart each switch is told apart, and a call that arrives later corrects that', async () => {
  const phone = await guardiansPhone();
  const held = phone.holdWrites();
  void phone.flip('transport', false);
  await expect.poll(() => held.length).toBe(1);
  void phone.flip('pharmacies', false);
  await expect.poll(() => held.length).toBe(2);
  const disk = structuredClone(phone.app.disk);
  expect([...disk.storage.values()].join()).not.toContain(phone.guardian.pinHash);

  await phone.restart(disk);
  const pharmacies = 'Not done: Switch off “Pharmacies” for Luna';
  expect(phone.titles()).toEqual(['Not done: Switch off “Transport” for Luna', pharmacies]);
  await held[0]();
  await phone.sync();
  expect(phone.titles()).toEqual(['Done: Switch off “Transport” for Luna', pharmacies]);
});

/** Restarts the app while the command's call is on its way, and gives what delivers that call. */
async function restartDuring(phone, command) {
  const held = phone.holdWrites();
  void phone.send(command);
  await expect.poll(() => held.length).toBe(1);
  await phone.restart(structuredClone(phone.app.disk));
  return () => held[0]().then(phone.sync);
}

test('after a restart the list of devices settles an unpairing, also one that arrives later', async () => {
  const phone = await guardiansPhone();
  const { devices } = await phone.guardian.get(`/devices?childId=${phone.child.id}`);
  const deliver = await restartDuring(phone, unpairDevice(phone.child.id, devices[0]));
  await expect.poll(phone.titles).toEqual(["Not done: Unpair Luna's Moto G"]);
  await deliver();
  await expect.poll(phone.titles).toEqual(["Done: Unpair Luna's Moto G"]);
});

test('after a restart a live pass reads as given, and a missing one, which may have been used, as unconfirmed', async () => {
  const phone = await guardiansPhone();
  await phone.child.buy(5500);
  const pass = { id: newId(), entryId: (await phone.child.entries())[0].id, amountCents: 500 };
  const deliver = await restartDuring(phone, givePass(phone.child.id, pass));
  await phone.sync();
  expect(phone.titles()).toEqual([expect.stringMatching(/^Not confirmed/)]);
  await deliver();
  await expect.poll(phone.titles).toEqual([expect.stringMatching(/^Done/)]);
});

test('a refusal names every switch that its call carried', async () => {
  const { guardian, child, flip, titles } = await guardiansPhone();
  await guardian.post(`/children/${child.id}/close`);
  await Promise.all([flip('transport', false), flip('abroad', true)]);
  expect(titles()).toEqual([
    'Not done: Switch off “Transport” for Luna',
    'Not done: Switch on “Purchases abroad” for Luna',
  ]);
});

test('a 429 fails no switch whose own reply was lost', async () => {
  const { relay, flip, titles, sync } = await guardiansPhone();
  relay.meddle = (call, forward) => (call.startsWith('GET') ? null : forward().then(() => null));
  void flip('abroad', true);
  await expect.poll(titles).toEqual(['Checking: Switch on “Purchases abroad” for Luna']);
  relay.meddle = () => refusal(429, 'rate_limited');
  const saving = flip('transport', false);
  await expect.poll(titles).toEqual(Array(2).fill(expect.stringMatching(/^Checking/)));

  relay.mend();
  await Promise.all([sync(), saving]);
  expect(titles()).toEqual(Array(2).fill(expect.stringMatching(/^Done/)));
});

test('an Unblock that arrives after a later Block leaves the card blocked', async () => {
  const { guardian, child, relay, card, sync, holdWrites, titles } = await guardiansPhone();
  await guardian.post('/card/block', { cardId: child.cardId });
  await sync();
  const held = holdWrites();
  const unblocking = card('unblock');
  await expect.poll(() => held.length).toBe(1);
  await guardian.post('/card/block', { cardId: child.cardId });

  relay.mend();
  await held[0]();
  expect(await unblocking).toEqual({ status: 'refused', problem: 'stale' });
  expect([(await child.state()).card.state, titles()]).toEqual([
    'blocked',
    ["Not done: Unblock Luna's card"],
  ]);
});

test('a reply is applied though nothing can be read', async () => {
  const { app, child, relay, card } = await guardiansPhone();
  relay.meddle = (call, forward) => (call.startsWith('GET') ? null : forward());
  for (const [action, state] of [
    ['block', 'blocked'],
    ['unblock', 'active'],
  ]) {
    await card(action);
    expect(selectChild(app.getState(), child.id).card.state).toBe(state);
  }
});

test('after a minute a command is no longer sent, and the state settles it', async () => {
  const { child, relay, card, sync, titles } = await guardiansPhone();
  relay.meddle = dropping('POST /card/lost');
  const losing = card('lost');
  await expect.poll(titles).toEqual(["Checking: Report Luna's card lost"]);
  vi.setSystemTime(Date.now() + 60_000);
  expect(await losing).toEqual({ status: 'unknown' });

  relay.mend();
  await sync();
  expect([(await child.state()).card.state, titles()]).toEqual([
    'active',
    ["Not done: Report Luna's card lost"],
  ]);
});

test('"Insufficient balance" goes with the deposit, and the failure once the request is paid elsewhere', async () => {
  const { guardian, child, send, sync, notices } = await guardiansPhone();
  const { request } = await child.ask(3000);
  await send(approveRequest(request, undefined, { kind: 'money', amountCents: 3000 }));
  await sync();
  expect(notices()).toMatchObject([{ detail: 'Insufficient balance' }]);

  await guardian.deposit(5000);
  await sync();
  expect(notices()).toMatchObject([{ title: 'Not done: Approve R$30.00 for Luna', detail: undefined }]);
  await guardian.post(`/requests/${request.id}/decision`, { decision: 'approve' });
  await sync();
  expect(notices()).toEqual([]);
});
