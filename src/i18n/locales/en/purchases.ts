export const purchases = {
  story: 'What happened',
  steps: {
    authorised: 'Authorised',
    chargedDirectly: 'Charged directly by the shop',
    chargedLater: 'Charged later',
    costLess: 'Final amount was lower',
    refunded: 'Refund',
    unknown: 'Movement',
  },
  chargedDirectly: 'Some shops, such as buses, charge without asking first. No rule or block can stop that.',
  chargedOnLostCard: (last4: string): string =>
    `This charge came after the card ending in ${last4} was cancelled. The purchase may have been made before that.`,
  finalAmount: 'Final amount',
  beforeRefunds: 'Final, before refunds',
  afterRefunds: 'Cost after refunds',
  costInTheEnd: (amount: string): string => `In the end it cost ${amount}.`,
  chargedMore: (day: string, amount: string, shop: string): string =>
    `${day}, ${shop} charged ${amount} more for something you bought before.`,
  seePurchase: 'See the purchase',
  card: 'Card',
  exchangeRate: 'Exchange rate',
  unknownCountry: 'Not given',
  nameAsSent: 'Name on the charge',
  reference: 'Reference',
  lostCard: {
    reason: (last4: string | null): string => (last4 ? `Lost card ending in ${last4}` : 'Lost card'),
    forGuardian:
      "Someone tried this card after it was cancelled. No money was taken, and it won't work again.",
    title: 'Someone tried your old card',
    forChild: "That card doesn't work any more. You don't have to do anything.",
  },
  newCard: {
    reason: 'Card not activated yet',
    forGuardian: 'The card was still waiting for you to activate it. No money was taken.',
    forChild: (guardian: string): string => `${guardian} hadn't switched your new card on yet.`,
  },
  search: {
    title: 'Still looking for it?',
    detail: 'Block the card while you search. Purchases are declined, and you can unblock it if it turns up.',
    block: 'Block while I search',
    gone: "It's gone: cancel it",
  },
  belowZero: {
    title: (name: string): string => `${name}'s balance is below zero`,
    detail: "A shop's final charge was more than the balance. The card is declined until that is covered.",
    closedDetail: 'A charge arrived after the account was closed.',
    cover: (amount: string): string => `Cover ${amount}`,
    closing: (amount: string): string =>
      `The missing ${amount} comes from your bank balance. The card and pending requests are cancelled, and devices are unpaired. This can't be undone.`,
    missing: (amount: string): string => `${amount} is missing`,
    forChild: "A shop charged more than you had. It's not your fault!",
    whatNow: (guardian: string): string => `We told ${guardian}. Your card rests until that money comes.`,
  },
  news: {
    lostCard: (name: string): string => `Someone tried ${name}'s cancelled card`,
    chargedLater: (name: string, amount: string): string => `${name} was charged ${amount} more`,
    drewOnSavings: (name: string, amount: string): string =>
      `A charge took ${amount} from ${name}'s piggy bank`,
  },
};

export const purchasesForChild: typeof purchases = {
  ...purchases,
  news: { ...purchases.news, drewOnSavings: (_name, amount) => `Your piggy bank paid the missing ${amount}` },
  steps: {
    ...purchases.steps,
    authorised: 'You paid',
    chargedDirectly: 'The shop charged',
    chargedLater: 'The shop charged later',
    costLess: 'It cost less',
    refunded: 'The money came back',
  },
  chargedDirectly: 'Some places, like the bus, only charge later.',
  finalAmount: 'Final price',
  beforeRefunds: 'The price was',
  afterRefunds: 'In the end it cost',
};
