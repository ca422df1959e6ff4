export const answers = {
  approveAndSend: (amount: string): string => `Approve and send ${amount}`,
  afterwards: 'After approving',
  unspendable: {
    category: (name: string): string => `${name}'s card would be declined in that kind of shop.`,
    switchOn: 'Switch it on too',
    staysOn: 'Approving switches it on, until you switch it off again.',
    alsoSwitchesOn: (what: string): string => `This also switches on “${what}”.`,
    limit: (name: string): string => `To spend it all at once, ${name} will have to ask you at the till.`,
    card: (name: string): string => `${name} has no active card to spend it with.`,
  },
  decline: (name: string): string => `Decline ${name}'s request`,
};
