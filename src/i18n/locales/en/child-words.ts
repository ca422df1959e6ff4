import { home } from './home';
import { statement } from './statement';

/** Where a child and a guardian see the same screen, these stand in for the guardian's words. */
export const childWords: { home: typeof home; statement: typeof statement } = {
  home: { ...home, balance: 'To spend', latest: 'What happened' },
  statement: {
    ...statement,
    kinds: {
      ...statement.kinds,
      transfer_in: (guardian) => `${guardian} sent`,
      transfer_out: (guardian) => `${guardian} took back`,
      reversal: 'The money came back',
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
