export const answers = {
  approve: (amount: string, name: string): string => `Approve ${amount} for ${name}`,
  approveAndSend: (amount: string): string => `Approve and send ${amount}`,
  afterwards: 'After approving',
  decline: (name: string): string => `Decline ${name}'s request`,
};
