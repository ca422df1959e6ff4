export const myPhones = {
  title: 'My phones',
  unnamed: 'Unnamed phone',
  thisOne: 'This phone',
  since: (when: string): string => `Signed in: ${when}`,
  end: 'End this sign-in',
  order: (phone: string): string => `End the sign-in on ${phone}`,
  isNew: 'New sign-in to your account',
  advice:
    "If one isn't yours, end it, set a new password and tell your bank. Then check each child's guardians and devices.",
};

export const help = {
  title: 'Help',
  decline: {
    question: 'The card was declined',
    answer: 'No money left the account. Open the attempt in the statement to see why, and to allow it.',
  },
  lostCard: {
    question: 'The card is lost',
    answer:
      "Open the child's Card and tap Block, which you can undo. If it doesn't turn up, tap Report lost and ask for another. The money stays in the account.",
  },
  strangeCharge: {
    question: "I don't recognise a charge",
    answer:
      'Ask your child first, since shops often charge under another name. If nobody knows it, open it in the statement and dispute it.',
  },
  forgottenPin: {
    question: 'Someone forgot their PIN',
    answer:
      "Tap Forgot PIN on the lock screen. You then sign in again with your e-mail. A child needs a new code, which you make in that child's Devices.",
  },
  thirteen: {
    question: 'My child is turning 13',
    answer:
      'The account keeps working until its holder closes it, and gets the balance back. Ask your bank about an account for teenagers.',
  },
  contact: 'Contact the bank',
  usualContact: 'Use the contact on the back of the card.',
  privacy: 'Privacy',
  privacyMore:
    "Nothing is erased unasked. Amounts, times and shops always stay, as a bank must keep them. There are no adverts, and crash reports hold no name or amount. Each child's page has Data and privacy.",
  about: 'About',
  version: 'Version',
  credits:
    'Pictures: Fluent Emoji, © Microsoft (MIT). Icons: Material Symbols, © Google (Apache 2.0). Type: Manrope and JetBrains Mono (OFL).',
};
