import { PASS_MINUTES } from '@pataca/domain';

/** The guardian's side of a decline. */
export const rescue = {
  title: (name: string): string => `${name}'s purchase`,
  askedEarlier: (name: string): string => `${name} asked for a purchase`,
  onCard: (last4: string): string => `card ••••\u00a0${last4}`,
  online: 'online',
  why: 'What is in the way',
  obstacles: {
    card: 'The card is not active',
    cardDetail: 'Nothing goes through until it is',
    shop: 'This shop is blocked',
    switchedOff: (what: string): string => `“${what}” is switched off`,
    missing: (amount: string): string => `${amount} is missing`,
    sentAlong: 'Sent along, from your balance',
    limit: (what: string): string => `Over the limit: ${what.toLowerCase()}`,
  },
  scopes: {
    once: { title: 'Only this purchase', detail: `Holds for ${PASS_MINUTES} minutes` },
    always: { title: 'Always at this shop', detail: 'After this purchase, limits still apply' },
  },
  bankIsShort: (amount: string): string => `The missing ${amount} can't be sent from your bank balance now.`,
  allow: 'Allow',
  allowThis: 'Allow this purchase',
  allowAndSend: (amount: string): string => `Allow and send ${amount}`,
  allowUpTo: (amount: string): string => `Allow up to ${amount}`,
  sayTryAgain: (name: string): string => `Tell ${name} to try again`,
  notNow: 'Not now',
  closeRequest: 'Close the request',
  question: (amount: string, name: string): string => `Let ${name} pay ${amount}?`,
  consequence: {
    once: (shop: string): string => `One purchase at ${shop}, in the next ${PASS_MINUTES} minutes.`,
    always: (shop: string): string => `${shop} stays allowed from now on.`,
  },
  sends: (amount: string): string => `${amount} leaves your balance.`,
  sent: (amount: string): string => `${amount} sent along`,
  canRetry: (name: string): string => `${name} can try again`,
  passUntil: (time: string): string => `This purchase goes through once, until ${time}.`,
  allowedNow: 'This is allowed now.',
  stillStopped: (obstacles: string): string => `A retry now would be declined: ${obstacles}.`,
  paid: 'It went through',
  paidAt: (amount: string, time: string): string => `${amount} was paid at ${time}.`,
};

/** The child's side. */
export const till = {
  ask: 'Ask to allow it',
  tryAgain: 'You can try again!',
  allowedBy: (guardian: string): string => `${guardian} said yes. Use your card once more.`,
  worksNow: 'Your card can pay for this now.',
  minutesLeft: (minutes: number): string =>
    minutes === 1 ? 'You have 1 minute' : `You have ${minutes} minutes`,
  stillShort: (amount: string): string => `You still need ${amount}`,
  stillShortDetail: 'This purchase is allowed, but it costs more than you have to spend.',
  timeIsUp: 'The time ran out',
  timeIsUpDetail: 'That yes was only for a little while.',
  paid: 'It worked!',
  paidDetail: (amount: string): string => `You paid ${amount}.`,
  says: {
    ask: 'To ask for help with this purchase, tap the child with a raised hand.',
    asking: 'You asked! The answer will show up here.',
  },
};
