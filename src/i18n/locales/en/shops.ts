export const shops = {
  title: 'Shops',
  one: 'Shop',
  thisShop: 'This shop',
  add: 'Allow or block a shop',
  addDetail: 'Open one of its purchases in the statement',
  showAll: (count: number): string => `Show all ${count} shops`,
  standing: {
    allow: 'Always allowed',
    block: 'Blocked',
    elsewhere: 'Allowed for other purchases',
    none: 'No rule of its own',
    unknown: 'Has a rule',
  },
  means: {
    allow: 'The card works here even with its kind of shop, or abroad, switched off. Limits still apply.',
    block: 'The card is declined at any shop of this name.',
    elsewhere: 'This one was charged in another way, such as online, or by another shop of the same name.',
    none: 'The card follows the switches here.',
    unknown: 'Update Pataca to see it.',
  },
  passStillHolds: (amount: string, time: string): string =>
    `One purchase of up to ${amount} was let through, and can still be made until ${time}.`,
  action: { allow: 'Always allow', block: 'Block shop', remove: 'Remove rule' },
  command: {
    allow: (shop: string, name: string): string => `Always allow “${shop}” for ${name}`,
    block: (shop: string, name: string): string => `Block “${shop}” for ${name}`,
    remove: (shop: string, name: string): string => `Remove the rule on “${shop}” for ${name}`,
  },
};
