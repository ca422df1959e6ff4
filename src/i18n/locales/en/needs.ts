export const needs = {
  title: 'Needs you',
  askedForMoney: (name: string): string => `${name} asked for money`,
  declined: (name: string): string => `${name} couldn't pay`,
  explained: (name: string): string => `${name} explained a purchase`,
  several: {
    declined: (name: string, count: number): string => `${name} couldn't pay at ${count} shops`,
    explained: (name: string, count: number): string => `${name} explained ${count} purchases`,
  },
  cardReady: (name: string): string => `${name} has a card to activate`,
  cardReadyDetail: 'Once you have it in hand',
  more: (count: number): string => `Show ${count} more`,
  allSeen: 'Mark the news as seen',
};
