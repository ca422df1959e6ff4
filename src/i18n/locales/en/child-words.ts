import { disputesForChild } from './disputes';
import { home } from './home';
import { purchasesForChild } from './purchases';
import { statement } from './statement';

/** Where a child and a guardian see the same screen, these stand in for the guardian's words. */
export const childWords: {
  disputes: typeof disputesForChild;
  purchases: typeof purchasesForChild;
  home: typeof home;
  statement: typeof statement;
} = {
  disputes: disputesForChild,
  purchases: purchasesForChild,
  home: { ...home, balance: 'To spend', latest: 'What happened' },
  statement: {
    ...statement,
    kinds: {
      ...statement.kinds,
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
