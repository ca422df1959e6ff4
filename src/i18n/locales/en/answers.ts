export const answers = {
  approve: (amount: string, name: string): string => `Approve ${amount} for ${name}`,
  decline: (name: string): string => `Decline ${name}'s request`,
};
