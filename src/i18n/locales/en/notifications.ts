export const notifications = {
  channel: 'Money and requests',
  moneyArrived: (amount: string): string => `You got ${amount}!`,
  spent: (name: string, amount: string): string => `${name} spent ${amount}`,
  wasDeclined: (name: string): string => `${name}'s card was declined`,
  requestDeclined: 'Not this time. Your request was answered.',
  news: { request: 'There is news about a request', entry: 'There is a new movement' },
};
