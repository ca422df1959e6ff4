import { afterEach, expect, test, vi } from 'vitest';

import { judgePin } from '@/features/lock/pin-tries';
import { chooseBiometrics, choosePin } from '@/features/lock/pin.service';
import { enqueue } from '@/features/outbox/outbox.service';
import { sendQueue } from '@/features/outbox/send-queue';
import { keepPushOffSharedDevice } from '@/features/people/withdraw-push';
import { selectOwnName } from '@/features/session/person';
import { setFarewell, signOut, wipeEndedSignIn } from '@/features/session/session.service';
import { signInWithCode } from '@/features/sign-in/sign-in.service';
import { catchUp } from '@/features/sync/catch-up';
import { reachabilityLearnt } from '@/store/connection.slice';
import { draftDropped, draftKept } from '@/store/drafts.slice';

import { addChild, askForCode, newFamily } from '../support/api';
import { launchApp } from '../support/node-phone';
import { pairApp } from '../support/pair-app';
import { smallJpeg } from '../support/photos';
import { serverForFile } from '../support/servers';

const server = serverForFile();
afterEach(() => vi.useRealTimers());

const namesOn = ({ household }) => household.people.map(({ store }) => selectOwnName(store.getState()));
const seatOf = (app, name) => app.household.people[namesOn(app).indexOf(name)];
const storeOf = (app, name) => seatOf(app, name).store;

async function restart({ household, disk }, changes) {
  for (const { store } of household.seats) await store.dispatch((_dispatch, _getState, { save }) => save());
  return launchApp(server.url, { ...structuredClone(disk), ...changes });
}

/** Luna's and Téo's, asking who is there. */
async function familyTablet() {
  const { guardian, child: luna } = await newFamily(server, { paired: false });
  const teo = await addChild(server, guardian, { firstName: 'Téo', paired: false });
  const app = await launchApp(server.url);
  const vacant = async () => (await app.household.leave()).store;
  async function pair({ id }, pin) {
    await pairApp(
      await vacant(),
      (await guardian.post(`/children/${id}/pairing-code`)).pairingCode.code,
      pin,
    );
  }
  async function askOffline(name, { id }, reason) {
    const { dispatch } = storeOf(app, name);
    app.disk.files.set('camera/photo', await smallJpeg());
    dispatch(reachabilityLearnt(false));
    const files = { audio: null, photo: { uri: 'camera/photo', seconds: null } };
    await dispatch(enqueue(id, { kind: 'request', amountCents: 500, reason, picture: null }, files));
  }
  await pair(luna, '1111');
  await app.dispatch(chooseBiometrics(true));
  await pair(teo, '2222');
  await vacant();
  const signIn = async ({ dispatch }) =>
    dispatch(signInWithCode(guardian.email, await askForCode(server, guardian.email)));
  return { app, guardian, luna, teo, pair, askOffline, signIn };
}

test('after a restart nobody is in, each PIN opens only its own seat, and biometrics are off', async () => {
  const { app, signIn } = await familyTablet();
  await signIn(app.household.current.store);
  await app.household.current.store.dispatch(choosePin('246810'));

  const next = await restart(app);
  expect([namesOn(next), next.getState().session.role]).toEqual([['Luna', 'Téo', 'Marina'], null]);
  const verdicts = await Promise.all(
    next.household.people.map(({ store }) => store.dispatch(judgePin('2222'))),
  );
  expect(verdicts.map(({ right }) => right)).toEqual([false, true, false]);
  for (const { store } of next.household.people)
    expect(store.getState().session).toMatchObject({ locked: true, usesBiometrics: false });
});

test("each child's queue and photo stay apart, and go out under that child's own token", async () => {
  const { app, guardian, luna, teo, askOffline } = await familyTablet();
  await askOffline('Luna', luna, 'Livro');
  await askOffline('Téo', teo, 'Pipa');

  const next = await restart(app);
  expect(JSON.stringify(storeOf(next, 'Luna').getState())).not.toMatch(/Téo|Pipa/);
  expect(JSON.stringify(storeOf(next, 'Téo').getState())).not.toMatch(/Luna|Livro/);
  for (const { store, phone } of next.household.people) {
    expect(await phone.files.keptNames()).toHaveLength(1);
    await store.dispatch(sendQueue());
  }
  expect((await guardian.get('/requests')).requests).toMatchObject([
    { childId: teo.id, reason: 'Pipa' },
    { childId: luna.id, reason: 'Livro' },
  ]);
});

test.each([
  [
    'unpairing',
    async ({ guardian, luna }, { dispatch }) => {
      await guardian.delete(`/devices/${(await guardian.get(`/devices?childId=${luna.id}`)).devices[0].id}`);
      await dispatch(catchUp());
    },
  ],
  [
    'the tenth wrong PIN',
    async (_tablet, { dispatch }) => {
      for (let guess = 0; guess < 10; guess += 1) {
        vi.setSystemTime(Date.now() + 600_000);
        await dispatch(judgePin('0000'));
      }
    },
  ],
])("%s wipes that child's things and nobody else's", async (_what, end) => {
  const tablet = await familyTablet();
  for (const { phone } of tablet.app.household.people)
    await phone.files.saveDownload('clip', new Uint8Array(1));
  await end(tablet, storeOf(tablet.app, 'Luna'));

  const next = await restart(tablet.app);
  expect([namesOn(next), await storeOf(next, 'Téo').dispatch(catchUp())]).toEqual([['Téo'], true]);
  expect([...next.disk.files.keys()]).toEqual(['seat-2.cache/clip']);
  expect([...next.disk.storage.values()].join()).not.toContain('Luna');
});

test('a child unpaired while her brother is in keeps a way to the reason, until it is dismissed', async () => {
  const { app } = await familyTablet();
  const [luna, teo] = [storeOf(app, 'Luna'), seatOf(app, 'Téo')];
  app.household.enter(teo);
  const offersSwitch = vi.fn(() => app.household.expectsOthersThan(teo));
  app.household.subscribe(offersSwitch);
  const opensFor = async () => selectOwnName((await restart(app)).getState());

  await luna.dispatch(wipeEndedSignIn());
  expect(offersSwitch).toHaveLastReturnedWith(true);
  expect(await opensFor()).toBeUndefined();
  await luna.dispatch(setFarewell(null));
  expect(offersSwitch).toHaveLastReturnedWith(false);
  expect(await opensFor()).toBe('Téo');
});

test('a child who forgot the PIN finds her queue again, although the guardian joined meanwhile', async () => {
  const { app, luna, pair, askOffline, signIn } = await familyTablet();
  await askOffline('Luna', luna, 'Livro');
  await storeOf(app, 'Luna').dispatch(signOut());
  await signIn((await app.household.leave()).store);
  await app.household.current.store.dispatch(choosePin('246810'));
  await pair(luna, '3333');

  const queued = (name) => storeOf(app, name).getState().outbox.items.length;
  expect([queued('Luna'), queued('Marina'), app.household.current]).toEqual([1, 0, seatOf(app, 'Luna')]);
});

test('pairing a child who is already there replaces her sign-in', async () => {
  const { app, luna, pair } = await familyTablet();
  await pair(luna, '3333');
  expect([namesOn(app), await storeOf(app, 'Luna').dispatch(judgePin('3333'))]).toEqual([
    ['Luna', 'Téo'],
    { right: true },
  ]);
  await expect.poll(async () => (await luna.state()).deviceCount).toBe(1);
});

test("a guardian's sign-in that is answered once a child is in never reaches that child", async () => {
  const { app, signIn } = await familyTablet();
  const vacant = app.household.current;
  app.household.enter(seatOf(app, 'Téo'));
  await signIn(vacant.store);
  expect([namesOn(app), app.household.current]).toEqual([['Luna', 'Téo'], seatOf(app, 'Téo')]);
  await expect.poll(() => [...app.disk.secrets.keys()].join()).not.toContain('seat-3');
});

test.each(['storage', 'secrets'])('with its %s lost, a shared device wipes everyone', async (lost) => {
  const next = await restart((await familyTablet()).app, { [lost]: new Map() });
  expect(namesOn(next)).toEqual([]);
  const everything = () => [...next.disk.storage, ...next.disk.secrets].join();
  await expect.poll(everything).not.toMatch(/Luna|Téo|token|retired|salt/);
});

test('a shared device takes its push token back, once', async () => {
  const { app } = await familyTablet();
  const api = app.dispatch((_dispatch, _getState, tools) => tools.api);
  const saving = vi.spyOn(api, 'savePushToken');
  app.keep(keepPushOffSharedDevice());
  await app.dispatch(catchUp());
  await app.dispatch(catchUp());
  expect(saving.mock.calls).toEqual([[null]]);
  await expect(saving.mock.results[0].value).resolves.toBeFalsy();
});

test("what someone who left had recorded goes as soon as no sibling's draft could need it", async () => {
  const { app } = await familyTablet();
  const teos = storeOf(app, 'Téo');
  app.disk.files.set('recorder/lunas.m4a', 'voice');
  teos.dispatch(draftKept({ name: 'ask', values: {}, attachments: {} }));
  await storeOf(app, 'Luna').dispatch(signOut());
  expect(app.disk.files.size).toBe(1);
  teos.dispatch(draftDropped('ask'));
  expect(app.disk.files.size).toBe(0);
});
