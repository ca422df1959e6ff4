import { expect, test } from 'vitest';

import { sendCommand } from '@/features/commands/send-command';
import { approveRequest, declineRequest } from '@/features/requests/answer-commands';
import { catchUp } from '@/features/sync/catch-up';

import { addChild, newFamily } from '../support/api';
import { signedInApp } from '../support/node-phone';
import { startRelay } from '../support/relay';
import { accept, addGuardian, invite } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test.each([
  ['approve', (request, id) => approveRequest(request, id, { kind: 'money', amountCents: 100 })],
  ['decline', (request, id) => declineRequest(request, id, null)],
])(
  "a lost call to %s does not take the other guardian's same answer for its own",
  async (decision, answer) => {
    const { guardian, child } = await newFamily(server);
    const second = await addGuardian(server, child);
    const { request } = await child.ask(100);
    const relay = await startRelay(server.url);
    const app = await signedInApp('guardian', second.with({ url: relay.url }));
    await app.dispatch(catchUp());
    relay.meddle = async () => {
      relay.mend();
      await guardian.post(`/requests/${request.id}/decision`, { decision });
    };

    const outcome = await app.dispatch(sendCommand(answer(request, second.id), second.pinHash));
    expect(outcome).toEqual({ status: 'refused', problem: 'request_decided' });
  },
);

test('both guardians list the children in one order, whichever account the second joined first', async () => {
  const { guardian, child } = await newFamily(server);
  server.clock.advanceMinutes(1);
  const second = await addGuardian(server, await addChild(server, guardian, { firstName: 'Téo' }));
  const app = await signedInApp('guardian', second);
  await app.dispatch(catchUp());
  await accept(second, await invite(child, second));
  await app.dispatch(catchUp());
  expect(app.getState().family.children.map(({ firstName }) => firstName)).toEqual(['Luna', 'Téo']);
});
