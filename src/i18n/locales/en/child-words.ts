import { disputesForChild } from './disputes';
import { goalsForChild } from './goals';
import { home } from './home';
import { purchasesForChild } from './purchases';
import { statement } from './statement';

/** Where a child and a guardian see the same screen, these stand in for the guardian's words. */
export const childWords: {
  disputes: typeof disputesForChild;
  goals: typeof goalsForChild;
  purchases: typeof purchasesForChild;
  home: typeof home;
  statement: typeof statement;
} = {
  disputes: disputesForChild,
  goals: goalsForChild,
  purchases: purchasesForChild,
  home: { ...home, balance: 'To spend', latest: 'What happened' },
  statement: {
    ...statement,
    kinds: {
      ...statement.kinds,
      bonus: 'Prize for saving',
      transfer_in: (guardian) => `${guardian} sent`,
      transfer_out: (guardian) => `${guardian} took back`,
    },
    statuses: {
      ...statement.statuses,
      declined: "Didn't work",
      reversed: 'Came back',
      partlyReversed: 'Some came back',
      unexplained: 'Tell us',
    },
  },
};
