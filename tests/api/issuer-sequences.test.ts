import { describe, expect, test } from 'vitest';

import { newId } from '../support/api';
import { newCardHolder } from '../support/card-holder';
import { serverForFile } from '../support/servers';

const server = serverForFile();

/**
 * A step is an event, its amount in reais, the purchase if it is not the first, and the balance after it, from R$50.
 * `-` names no purchase. docs/card-sequences.md lists the processors' pages that these follow.
 */
const SEQUENCES = {
  'our own worked examples': {
    'a tip': 'ask 30 = 20, clear 33 = 17',
    'a split shipment': 'ask 30 = 20, clear 10 = 40, clear 20 = 20',
    'an expired authorisation': 'ask 40 = 10, release = 50, ask 50 B = 0, clear 40 = -40',
    'an offline fare': 'clear 5 - = 45',
    IOF: 'ask 30 = 20, clear 30.40 = 19.60, clear 1.06 = 18.54',
    'a refund taken back': 'ask 30 = 20, clear 30 = 20, credit 30 = 50, clear 30 = 20',
    'a timeout after the booking': 'ask 30 = 20, release = 50',
    'a timeout before the booking': 'release = 50, ask 30 = 50',
  },
  'Stripe Issuing': {
    'a capture on a card that has since been cancelled': 'ask 30 = 20, lose = 20, clear 30 = 20',
    'a partial capture, and the rest of the hold let go': 'ask 30 = 20, clear 18 = 32, release = 32',
    'a token authorisation for a ride, captured at the whole fare': 'ask 0.10 = 49.90, clear 8.80 = 41.20',
    'a forced capture after a decline': 'ask 60 = 50, clear 60 = -10',
    'a refund that is linked to nothing': 'ask 30 = 20, clear 30 = 20, credit 1 - = 21',
    'a refund that is linked to the wrong purchase': 'ask 30 = 20, ask 5 B = 15, credit 30 B = 45',
    'an unlinked refund that is reversed': 'credit 12 - = 62, clear 12 - = 50',
  },
  Marqeta: {
    'three clearings of one authorisation': 'ask 45 = 5, clear 15 = 35, clear 15 = 20, clear 15 = 5',
    'an advice that lowers the amount before clearing': 'ask 40 = 10, release 15 = 25, clear 25 = 25',
    'an incremental authorisation': 'ask 20 = 30, ask 10 B = 20, release B = 30, clear 30 = 20',
    'a force post on a cancelled card': 'lose = 50, clear 70 = -20',
  },
  Pismo: {
    'a single message, which no clearing follows': 'ask 30 = 20, credit 30.50 = 50.50',
    'a confirmation that matches no authorisation': 'ask 30 = 20, clear 30 B = -10, release = 20',
    'a lower replacement amount': 'ask 30 = 20, release 12 = 32, clear 18 = 32',
    'a cancelled authorisation that is reopened': 'ask 30 = 20, release = 50, ask 22 B = 28, clear 22 B = 28',
  },
};

describe.each(Object.entries(SEQUENCES))('%s', (_source, sequences) => {
  test.each(Object.entries(sequences))('%s', async (_name, steps) => {
    const { guardian, child, clear, credit, reverse, balance } = await newCardHolder(server);
    const { cardId } = child;
    const ids = { A: newId(), B: newId() };
    const events = {
      ask: (cents, id) => child.buy(cents, { id }),
      release: (amountCents, id) => reverse(id, { amountCents, cardId }),
      lose: () => guardian.post('/card/lost', { cardId }),
      clear,
      credit,
    };
    for (const step of steps.split(', ')) {
      const [, event, reais, purchase = 'A', after] = /^(\w+)(?: ([\d.]+))?(?: ([B-]))? = (.+)$/.exec(step);
      const { http } = await events[event](reais && Math.round(reais * 100), ids[purchase]);
      expect([http, await balance()], step).toEqual([200, Math.round(after * 100)]);
    }
  });
});
