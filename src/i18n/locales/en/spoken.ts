/** What the speaker button says. It points at pictures, since whoever listens may not read. */
export const spoken = {
  youHave: (amount: string): string => `You have ${amount} to spend.`,
  noMoney: 'You have no money to spend right now.',
  newAnswer: 'Your request has an answer! Tap the mailbox to see it.',
  toExplain: 'Tap the thinking face to tell what you bought.',
  homeActions: 'To ask for money, tap the child with a raised hand. To see what happened, tap the paper.',
  transfer: (day: string, what: string, amount: string): string => `${day}, ${what} ${amount}.`,
  spent: (day: string, amount: string, shop: string): string => `${day}, you spent ${amount} at ${shop}.`,
  declined: (day: string, amount: string, shop: string): string =>
    `${day}, the card didn't pay ${amount} at ${shop}.`,
  cameBack: (day: string, amount: string, shop: string): string => `${day}, ${shop} gave back ${amount}.`,
  message: (words: string): string => `The message is: ${words}`,
  youSaid: (words: string): string => `You said: ${words}`,
  leftWith: (amount: string): string => `After that you had ${amount}.`,
  statementActions: 'Tap a picture to know more. The coloured bars show your month.',
  cardWorks: 'Your card is working.',
  cardWorksFor: (places: string): string => `You can use it for: ${places}.`,
  allowed: 'Your card works here.',
  notAllowed: "Your card doesn't work here.",
  tapPictures: 'Tap a picture to hear its name.',
  settings: 'These are the settings. To change your PIN, tap the key. For the rest, ask a grown-up.',
};
