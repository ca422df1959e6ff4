export const answers = {
  approveAndSend: (amount: string): string => `Approve and send ${amount}`,
  afterwards: 'After approving',
  decline: (name: string): string => `Decline ${name}'s request`,
};
