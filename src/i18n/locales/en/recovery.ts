export const recovery = {
  secrets: {
    title: "This phone can't open your sign-in",
    detail:
      'Your money is safe. Restarting the phone may help. If not, start again: a guardian signs in by e-mail, and a child needs a new code.',
    startAgain: 'Start again',
  },
  unreadable: {
    child: {
      title: 'Something may not have been sent',
      detail:
        "This phone couldn't open what was waiting to be sent. If a request or an explanation is missing, please make it again.",
    },
    guardian: {
      title: 'Check what you last did',
      detail:
        "This phone couldn't open its list of transfers and changes on their way. Your money is safe. Look at the statement and the card before you repeat one.",
    },
  },
  understood: 'Got it',
};
