import type { RequestKind } from '@pataca/domain';

interface KindWords {
  /** Tells a guardian that it was asked. */
  headline: (name: string, amount: string) => string;
  /** The button that leads to its answer. */
  answer: string;
  /** Approving it, as an order. */
  order: (name: string, amount: string) => string;
  /** Tells the child what they asked. */
  asked: (amount: string, reason: string) => string;
  /** Tells the child what the approval did. */
  approved: string;
}

export const requestKinds: Record<RequestKind | 'unknown', KindWords> = {
  money: {
    headline: (name, amount) => `${name} asked for ${amount}`,
    answer: 'Approve',
    order: (name, amount) => `Approve ${amount} for ${name}`,
    asked: (amount, reason) => `You asked for ${amount}: ${reason}`,
    approved: 'The money is already yours.',
  },
  purchase: {
    headline: (name) => `${name} is at the till`,
    answer: 'Answer',
    order: (name) => `Allow ${name}'s purchase`,
    asked: (amount, shop) => `You asked to pay ${amount}: ${shop}`,
    approved: 'This purchase was allowed.',
  },
  lost_card: {
    headline: (name) => `${name} lost the card`,
    answer: 'Answer',
    order: (name) => `Block ${name}'s card`,
    asked: () => 'You said that you lost your card.',
    approved: 'The card was blocked, so that nobody else could use it.',
  },
  goal: {
    headline: (name, amount) => `${name} wants to save up ${amount}`,
    answer: 'Approve',
    order: (name) => `Open ${name}'s goal`,
    asked: (amount, goal) => `You want to save up ${amount}: ${goal}`,
    approved: 'You can start saving for it.',
  },
  save: {
    headline: (name, amount) => `${name} saved ${amount}`,
    answer: 'Answer',
    order: (name, amount) => `Save ${amount} for ${name}`,
    asked: (amount, goal) => `You saved ${amount}: ${goal}`,
    approved: 'It is in your piggy bank.',
  },
  withdraw: {
    headline: (name, amount) => `${name} asked for ${amount} from the piggy bank`,
    answer: 'Approve',
    order: (name, amount) => `Free ${amount} of ${name}'s savings`,
    asked: (amount, goal) => `You asked to take out ${amount}: ${goal}`,
    approved: 'You can spend it now.',
  },
  task: {
    headline: (name) => `${name} did a task`,
    answer: 'Approve',
    order: (name, amount) => `Pay ${amount} for ${name}'s task`,
    asked: (amount, task) => `You did a task worth ${amount}: ${task}`,
    approved: 'The money is already yours.',
  },
  unknown: {
    headline: (name) => `${name} sent a request`,
    answer: 'Answer',
    order: (name) => `Answer ${name}'s request`,
    asked: (_amount, reason) => `You sent a request: ${reason}`,
    approved: 'Ask a grown-up to update Pataca to see more.',
  },
};
