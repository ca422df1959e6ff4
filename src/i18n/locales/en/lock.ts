const tries = (count: number): string => (count === 1 ? '1 try' : `${count} tries`);

export const lock = {
  title: 'Your PIN',
  choose: (digits: number): string => `Choose a ${digits}-digit PIN`,
  chooseDetail: {
    guardian: 'It opens the app and confirms what you do with money. Keep it from your children.',
    child: 'Your secret numbers open the app.',
  },
  repeat: 'Type it once more',
  mismatch: "The two PINs weren't the same. Start again.",
  guessable: 'That PIN is too easy to guess. Avoid runs and repeats.',
  thisPhoneOnly: 'This changes the PIN on this phone only.',
  enter: 'Enter your PIN',
  enterToConfirm: 'Enter your PIN to confirm.',
  enterCurrent: 'Enter your current PIN',
  typed: (count: number, digits: number): string => `${count} of ${digits} digits typed`,
  wrong: "That's not the PIN. Try again.",
  wait: (left: string): string => `Too many tries. Wait ${left}.`,
  triesLeft: {
    guardian: (count: number): string => `${tries(count)} left before you are signed out.`,
    child: (count: number): string => `${tries(count)} left. Then you'll need a new code.`,
  },
  biometrics: 'Face or fingerprint',
  biometricsDetail: 'Any face or finger saved on this phone works in place of the PIN',
  useBiometrics: 'Use biometrics',
  usePin: 'Use PIN',
  unlock: 'Unlock Pataca',
  forgot: 'Forgot PIN',
  forgotDetail: {
    guardian: 'Sign out, then sign in again and choose a new PIN.',
    child: 'Ask your guardian for a new code. Then you can choose a new PIN. Your money stays safe.',
  },
  forgotAction: { guardian: 'Sign out', child: 'Use a new code' },
  typeToLeave: 'To sign out of this device, type these numbers:',
  digitNames: ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
  misread: "Those weren't the numbers. Here are three more.",
};
