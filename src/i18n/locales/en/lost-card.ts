import type { requests } from './requests';

const stories: Partial<typeof requests.stories> = {
  approved: { title: 'Well done for telling!' },
  declined: { title: "Your card wasn't blocked", detail: 'Ask your family whether it turned up.' },
};

export const lostCard = {
  iLostIt: 'I lost my card',
  question: "Can't find your card?",
  comfort: (guardian: string): string =>
    `It happens to everyone. ${guardian} can block it, so that nobody else uses it.`,
  tell: (guardian: string): string => `Tell ${guardian}`,
  iHaveIt: 'I have it here',
  says: {
    start: 'If you lost your card, tap the magnifying glass.',
    tell: 'To say that you lost it, tap the child with a raised hand.',
  },
  stories,
  title: 'Lost card',
  notBlockedYet: 'Not blocked yet',
  stillWorks: (last4: string): string => `The card ending in ${last4} is working`,
  blocking: 'Blocking stops purchases at once, and can be undone if the card turns up.',
  block: 'Block the card',
  turnedUp: 'It turned up',
  stopped: 'This card is declined at the till',
  next: {
    blocked: "If it turns up, unblock it. If it doesn't, report it lost and request another.",
    cancelled: 'It was cancelled for good.',
  },
  letKnow: (name: string): string => `Let ${name} know`,
};
