import { restrict } from '@/features/restrictions/restriction-commands';

export default [
  {
    says: 'Switch on “Purchases abroad” for Luna',
    call: 'restrict',
    command: ({ app, child }) => restrict(app.getState(), child.id, 'abroad', true),
    onServer: async ({ child }) => (await child.state()).allowAbroad,
  },
];
