export const signIn = {
  tagline: 'A first account and card, to learn about money together.',
  guardian: "I'm a guardian",
  guardianDetail: 'Sign in with the e-mail your bank has',
  child: "I'm a child",
  childDetail: "Scan the code on your guardian's phone",
  childSpoken: 'If you are a child, tap the animals',
  farewells: {
    everywhere: 'You are signed out on all your phones.',
    cutShort:
      'This phone was signed out from elsewhere, and your others may still be signed in. Check My phones.',
    someoneElse: "Can't find yourself here?",
    elsewhere: {
      guardian: 'Your sign-in was ended from elsewhere, or it lapsed.',
      child: 'Your guardian unpaired you from this device.',
    },
    wrongPins: { guardian: 'Signed out after too many wrong PINs.', child: 'Too many wrong PINs.' },
    noPin: { guardian: 'Signed out because no PIN was chosen.', child: 'This device lost your PIN.' },
    understood: 'Got it',
    wayBack: {
      guardian: 'The money is safe. Sign in again to go on.',
      child: 'Your money is safe. Ask for a new code to come back.',
    },
    askWhy: 'Ask your family what happened. Coming back takes a new code.',
  },
  title: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show the password',
  hidePassword: 'Hide the password',
  withCode: 'E-mail code',
  codeHint: "First time here, or forgot your password? We'll e-mail you a code.",
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  checkMail: 'Check your e-mail',
  code: '6-digit code',
  codeSent: (email: string): string =>
    `If ${email} is the address your bank has, a code is on its way. It lasts 10 minutes.`,
  typeNewestCode: (email: string): string => `Type the newest code that reached ${email}.`,
  codeUnconfirmed:
    "We couldn't confirm that a code was sent. If none arrives, check your connection and send a new one.",
  codeSpent: {
    tries: 'That was too many wrong tries for one code. Send a new one.',
    time: 'That code has expired. Send a new one.',
    lostReply: 'The connection dropped, and that may have used the code up. Send a new one.',
  },
  sendAgain: 'Send a new code',
  sentAgain: 'We sent a new code',
};
