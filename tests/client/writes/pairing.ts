import { sendCommand } from '@/features/commands/send-command';
import { makePairingCode, pairThisPhone, unpairDevice } from '@/features/pairing/pairing-commands';
import { findUnfinishedPairing } from '@/features/pairing/pairing.service';
import { selectCommands } from '@/store/commands.slice';

import { caller } from '../../support/api';
import { pairApp } from '../../support/pair-app';

export default [
  {
    says: 'Make a pairing code for Luna',
    call: 'newPairingCode',
    family: { paired: false },
    command: ({ child }) => makePairingCode(child.id),
    unsureAfterRestart: true,
    onServer: async ({ server, child }) =>
      (await caller(server.url).post('/pair/check', { code: child.pairingCode })).outcome === 'code_invalid',
  },
  {
    says: 'Pair this device',
    call: 'pair',
    role: null,
    family: { paired: false },
    act: ({ app, child }) => pairApp(app, child.pairingCode),
    afterRestart: async ({ app }) =>
      app.dispatch(sendCommand(pairThisPhone(await app.dispatch(findUnfinishedPairing()), 'Moto G'))),
    told({ app }) {
      if (app.getState().session.role === 'child') return 'done';
      return selectCommands(app.getState())[0]?.stage === 'failed' ? 'not done' : 'unsure';
    },
    onServer: async ({ child }) => (await child.state()).deviceCount,
  },
  {
    says: "Unpair Luna's Moto G",
    call: 'unpair',
    prepare: async ({ guardian, child }) => ({
      device: (await guardian.get(`/devices?childId=${child.id}`)).devices[0],
    }),
    command: ({ child, device }) => unpairDevice(child.id, device),
    onServer: async ({ child }) => (await child.state()).deviceCount === 0,
  },
];
