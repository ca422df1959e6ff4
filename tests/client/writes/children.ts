import { addChild, closeChild, editChild } from '@/features/children/child-commands';

import { bornYearsAgo, newId } from '../../support/api';

export default [
  {
    says: 'Open an account for Caio',
    call: 'addChild',
    command: () =>
      addChild({ id: newId(), firstName: 'Caio', birthDate: bornYearsAgo(7), avatarColor: 'sky' }),
    onServer: async ({ guardian }) => (await guardian.get('/children')).children.length - 1,
  },
  {
    says: "Save the changes to Luna's account",
    call: 'editChild',
    command: ({ child }) => editChild(child.id, { avatarColor: 'grape' }, { avatarColor: 'sun' }),
    onServer: async ({ child }) => (await child.state()).avatarColor === 'sun',
  },
  {
    says: "Close Luna's account",
    call: 'closeChild',
    command: ({ child }) => closeChild(child.id),
    onServer: async ({ child }) => (await child.state()).status === 'closed',
  },
];
