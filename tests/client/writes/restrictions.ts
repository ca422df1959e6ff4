import { setLimit } from '@/features/limits/limit-commands';
import { planTrip, restrict } from '@/features/restrictions/restriction-commands';
import { acceptSuggestion } from '@/features/setup/suggestion';

const SNACKS = { category: 'snack_bars', period: 'day', amountCents: 1200 };

export default [
  {
    says: 'Switch on “Purchases abroad” for Luna',
    call: 'restrict',
    command: ({ app, child }) => restrict(app.getState(), child.id, 'abroad', true),
    onServer: async ({ child }) => (await child.state()).allowAbroad,
  },
  {
    says: 'Allow purchases abroad for Luna until 24 January 2099',
    call: 'restrict',
    prepare: async ({ guardian, child }) =>
      void (await guardian.put('/restrictions', { childId: child.id, allowAbroad: true })),
    command: ({ app, child }) => planTrip(app.getState(), child.id, '2099-01-24'),
    onServer: async ({ child }) => (await child.state()).abroadUntil !== null,
  },
  {
    says: 'Set the suggested places and limits for Luna',
    call: 'restrict',
    command: ({ child }) => acceptSuggestion(child.id, { places: ['snack_bars'], limits: [SNACKS] }),
    onServer: async ({ child }) => (await child.state()).limits.length,
  },
  {
    says: 'Limit “Snack bars, per day” to R$12 for Luna',
    call: 'setLimit',
    command: ({ child }) => setLimit(child.id, SNACKS),
    onServer: async ({ child }) => (await child.state()).limits.length,
  },
  {
    says: 'Remove the limit “All spending, per day” for Luna',
    call: 'setLimit',
    prepare: async ({ guardian, child }) =>
      void (await guardian.put('/restrictions', {
        childId: child.id,
        limits: [SNACKS, { ...SNACKS, category: null }],
      })),
    command: ({ child }) => setLimit(child.id, { category: null, period: 'day', amountCents: null }),
    onServer: async ({ child }) => (await child.state()).limits.length === 1,
  },
];
