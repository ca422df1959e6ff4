import { afterEach, expect, test, vi } from 'vitest';

import { sendCommand } from '@/features/commands/send-command';
import { makePairingCode } from '@/features/pairing/pairing-commands';
import { checkPairingCode } from '@/features/pairing/pairing.service';
import { mailSignInCode, signInWithCode } from '@/features/sign-in/sign-in.service';

import { addChild, codesSentTo, enrolGuardian, newFamily } from '../support/api';
import { launchApp } from '../support/node-phone';
import { dropping, losingReplyTo, startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';
import { sceneFor } from '../support/write-faults';

const server = serverForFile();
afterEach(() => vi.useRealTimers());

async function phoneWithMailedCode(meddle) {
  const { email } = await enrolGuardian(server);
  const relay = await startRelay(server.url);
  const app = await launchApp(relay.url);
  if (meddle) relay.meddle = meddle;
  const mailing = await app.dispatch(mailSignInCode(email));
  await expect.poll(() => codesSentTo(server, email)).toHaveLength(2);
  const code = codesSentTo(server, email)[1];
  const enter = (typed) =>
    app.dispatch(signInWithCode(email, typed)).then(
      () => app.getState().session.role,
      (error) => app.getState().session.mailedCode.spentBy ?? error.code,
    );
  return { relay, mailing, code, wrongCode: code === '000000' ? '000001' : '000000', enter };
}

test('a sign-in code whose asking got no reply can still be entered', async () => {
  const { mailing, code, enter } = await phoneWithMailedCode(losingReplyTo('POST /auth/code'));
  expect([mailing, await enter(code)]).toEqual(['unconfirmed', 'guardian']);
});

test.each([
  ['works again when the request was lost', dropping, 'guardian'],
  ['is known to be used up when the reply was lost', losingReplyTo, 'lostReply'],
])('a sign-in code %s', async (_what, fault, expected) => {
  const { relay, code, enter } = await phoneWithMailedCode(fault('POST /auth/verify'));
  expect(await enter(code)).toBe('no_answer');
  relay.mend();
  expect(await enter(code)).toBe(expected);
});

test('a sign-in code is known to be spent at the fifth wrong try', async () => {
  const { code, wrongCode, enter } = await phoneWithMailedCode();
  for (let tries = 1; tries < 5; tries += 1) expect(await enter(wrongCode)).toBe('code_invalid');
  expect([await enter(wrongCode), await enter(code)]).toEqual(['tries', 'tries']);
});

test('a mistyped sign-in code is known to have expired after ten minutes', async () => {
  const { wrongCode, enter } = await phoneWithMailedCode();
  vi.setSystemTime(Date.now() + 10 * 60_000);
  expect(await enter(wrongCode)).toBe('time');
});

test('used, replaced and mistyped pairing codes are told apart', async () => {
  const { guardian, child } = await newFamily(server);
  const sibling = await addChild(server, guardian, { paired: false });
  const { pairingCode } = await guardian.post(`/children/${sibling.id}/pairing-code`);
  const app = await launchApp(server.url);
  const codes = [child.pairingCode, sibling.pairingCode, 'AAAAAAAA', pairingCode.code];
  const faults = await Promise.all(codes.map((code) => app.dispatch(checkPairingCode(code))));
  expect(faults).toEqual(['used', 'replaced', 'unknown', null]);
});

test('a call for a pairing code that arrives after its own repeat leaves the shown code good', async () => {
  const { app, relay, child } = await sceneFor(server, {});
  let deliver;
  relay.meddle = (_call, forward) => void ((deliver = forward), relay.mend());
  const { reply } = await app.dispatch(sendCommand(makePairingCode(child.id)));
  await deliver();
  expect(await app.dispatch(checkPairingCode(reply.pairingCode.code))).toBeNull();
});
