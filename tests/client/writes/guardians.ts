import {
  acceptInvitation,
  inviteGuardian,
  leaveChild,
  removeGuardian,
  withdrawInvitation,
} from '@/features/guardians/guardian-commands';
import { endSignIn } from '@/features/settings/end-sign-in';

import { enrolGuardian } from '../../support/api';
import { addGuardian, idOf, invite } from '../../support/second-guardian';
import { untilChildIsGone } from '../../support/write-faults';

const guardianCount = async ({ child }) => (await child.state()).guardians.length;
const signInsOf = async ({ guardian }) => (await guardian.get('/auth/sign-ins')).signIns;

export default [
  {
    says: 'Invite a guardian for Luna',
    call: 'invite',
    command: ({ child }) => inviteGuardian(child.id, 'paulo@example.com'),
    unsureAfterRestart: true,
    onServer: async ({ child }) => (await child.state()).invitedUntil !== null,
  },
  {
    says: "Cancel the invitation to Luna's account",
    call: 'withdrawInvitation',
    prepare: async ({ child }) => void (await invite(child, { email: 'paulo@example.com' })),
    command: ({ child }) => withdrawInvitation(child.id),
    onServer: async ({ child }) => (await child.state()).invitedUntil === null,
  },
  {
    says: 'Accept an invitation',
    call: 'acceptInvitation',
    async prepare({ server, child }) {
      const guardian = await enrolGuardian(server);
      return { guardian, code: await invite(child, guardian) };
    },
    command: ({ code }) => acceptInvitation({ code, nickname: 'Papai' }),
    unsureAfterRestart: true,
    onServer: async (scene) => (await guardianCount(scene)) - 1,
  },
  {
    says: "Remove Papai from Luna's account",
    call: 'removeGuardian',
    prepare: async ({ server, child }) => ({ second: await addGuardian(server, child) }),
    command: ({ child, second }) => removeGuardian(child.id, { id: second.id, nickname: 'Papai' }),
    onServer: async (scene) => (await guardianCount(scene)) === 1,
  },
  {
    says: "Leave Luna's account",
    call: 'removeGuardian',
    prepare: async ({ server, child }) => ({ guardian: await addGuardian(server, child) }),
    ...untilChildIsGone(({ child, guardian }) => leaveChild(child.id, guardian.id)),
    onServer: async (scene) => (await guardianCount(scene)) === 1,
  },
  {
    says: 'End the sign-in on Unnamed phone',
    call: 'endSignIn',
    async prepare(scene) {
      await scene.server.signIn({ guardianId: await idOf(scene.guardian), childId: null });
      return { other: (await signInsOf(scene)).find(({ current }) => !current) };
    },
    command: ({ other }) => endSignIn(other),
    onServer: async (scene) => (await signInsOf(scene)).length === 1,
  },
];
