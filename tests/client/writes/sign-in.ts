import { sendCommand } from '@/features/commands/send-command';
import { choosePin, confirmationHash } from '@/features/lock/pin.service';
import { amendPin } from '@/features/session/credentials';
import { setPassword, signOutEverywhere } from '@/features/sign-in/sign-in-commands';
import { selectCommands } from '@/store/commands.slice';

import { caller } from '../../support/api';
import { idOf } from '../../support/second-guardian';

export default [
  {
    says: 'Save the new password',
    call: 'setPassword',
    command: () => setPassword('correct horse'),
    unsureAfterRestart: true,
    onServer: async ({ server, guardian: { email } }) =>
      (await caller(server.url).post('/auth/login', { email, password: 'correct horse' })).outcome === 'ok',
  },
  {
    says: 'Change the PIN',
    call: 'setPin',
    async act({ app, guardian: { pinHash } }) {
      await amendPin(app.phone.secrets, { hash: pinHash, serverHash: pinHash });
      await app.dispatch(choosePin('135790'));
    },
    // The phone's PIN is the true one, so it is done as long as it confirms the next call.
    told: () => 'done',
    async onServer({ app, guardian, child }) {
      const pinHash = await app.dispatch(confirmationHash());
      const { outcome } = await guardian.with({ pinHash }).put('/restrictions', { childId: child.id });
      return pinHash !== guardian.pinHash && outcome === 'ok';
    },
  },
  {
    says: 'Sign out everywhere',
    call: 'endOtherSignIns',
    async prepare({ server, guardian }) {
      const guardianId = await idOf(guardian);
      return { otherPhone: guardian.with({ token: await server.signIn({ guardianId, childId: null }) }) };
    },
    act: ({ app, guardian }) => app.dispatch(sendCommand(signOutEverywhere(), guardian.pinHash)),
    told({ app }) {
      if (app.getState().session.farewell?.cause === 'everywhere') return 'done';
      return selectCommands(app.getState())[0]?.stage === 'failed' ? 'not done' : 'unsure';
    },
    onServer: async ({ otherPhone }) => (await otherPhone.get('/me')).outcome === 'unauthenticated',
  },
];
