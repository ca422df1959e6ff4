export const home = {
  bankBalance: 'Bank balance',
  withChildren: (amount: string): string => `With the children: ${amount}`,
  children: 'Children',
  balance: 'Balance',
  pendingCount: (count: number): string => (count === 1 ? '1 request' : `${count} requests`),
  pendingRequests: 'Pending requests',
  latest: 'Latest movements',
  greeting: (name: string): string => `Hi, ${name}!`,
  youHave: 'You have',
  whatDidYouBuy: 'What did you buy?',
  toExplain: (count: number): string =>
    count === 1 ? '1 purchase to explain' : `${count} purchases to explain`,
};
