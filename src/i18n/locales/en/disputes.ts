export const disputes = {
  start: "I don't recognise this",
  title: 'Dispute a charge',
  childSaid: (name: string): string => `What ${name} said`,
  nothingSaid: (name: string): string =>
    `${name} hasn't explained this purchase. It is worth asking, since shops often charge under another name.`,
  twin: {
    title: 'There is another charge like this',
    detail: (amount: string, when: string): string => `The same shop also charged ${amount} on ${when}.`,
    see: 'See the other charge',
  },
  why: 'What is wrong?',
  reasons: {
    not_recognised: "We didn't make this purchase",
    charged_twice: 'It was charged twice',
    wrong_amount: 'The amount is wrong',
    unknown: 'Another reason',
  },
  note: 'Note for the card issuer (optional)',
  alsoBlock: 'Block the card too',
  blockCard: 'Block the card',
  cardBlocked: 'The card is blocked.',
  cardCancelled: 'The card that was charged is cancelled.',
  send: (blocks: boolean): string => (blocks ? 'Dispute and block' : 'Dispute'),
  question: (amount: string, blocks: boolean): string =>
    blocks ? `Dispute ${amount} and block the card?` : `Dispute ${amount}?`,
  consequence: 'The card issuer looks into it. A purchase can be disputed only once.',
  command: (name: string, shop: string): string => `Dispute ${name}'s purchase at ${shop}`,
  costsNothing: 'This costs nothing, so there is nothing to dispute.',
  opened: (reason: string, date: string): string => `${reason}. Disputed on ${date}.`,
  status: { open: 'In dispute', won: 'Dispute accepted', lost: 'Dispute turned down', unknown: 'Disputed' },
  forGuardian: {
    open: "The card issuer is looking into it. We'll e-mail you the answer.",
    won: 'The card issuer agreed with you. Its refund shows here when it arrives.',
    refunded: 'The card issuer agreed with you, and the refund has arrived.',
    lost: 'The card issuer kept the charge. To take it further, call your bank and quote the reference.',
    unknown: 'Update Pataca to see how it stands.',
  },
  forChild: {
    open: 'A grown-up asked the bank if this charge is right.',
    won: 'This charge was a mistake. The money is on its way back.',
    refunded: 'This charge was a mistake, and money came back.',
    lost: 'We checked this purchase, and the charge stays.',
    unknown: 'A grown-up asked about this purchase.',
  },
};

export const disputesForChild: typeof disputes = {
  ...disputes,
  status: { open: "We're checking", won: 'We checked', lost: 'We checked', unknown: 'We asked' },
};
