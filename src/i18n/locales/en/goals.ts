import type { ProblemCode } from '@/api/problem';

/** A guardian's words for goals, and those that both roles share. */
export const goals = {
  title: 'Piggy bank',
  titleOf: (name: string): string => `${name}'s piggy bank`,
  invitation: 'Set a goal to save up for',
  gist: (count: number, saved: string): string => `${saved} in ${count} ${count === 1 ? 'goal' : 'goals'}`,
  none: 'No goals yet',
  noneDetail: (name: string): string =>
    `The card can't spend what is in a goal. ${name} can add to it at any time, and asks you to take money out.`,
  saved: (amount: string): string => `${amount} saved`,
  toSpend: 'To spend',
  canSpend: (name: string): string => `${name} can spend`,
  inPiggyBank: 'In the piggy bank',
  withPiggyBank: (amount: string): string => `${amount}, counting the piggy bank`,
  restIsSaved:
    "It costs more than there is to spend. The rest is in the piggy bank, which the card can't spend.",
  see: 'See the piggy bank',
  alsoSaved: (amount: string): string => `Another ${amount} is in the piggy bank.`,
  of: (target: string): string => `of ${target}`,
  progress: (saved: string, target: string): string => `${saved} of ${target}`,
  toGo: (amount: string): string => `${amount} to go`,
  reached: 'Goal reached!',
  reachedBy: (name: string): string => `${name} reached a goal`,
  gone: { title: 'This goal is no longer open', detail: 'Whatever it held is free to spend.' },
  add: 'New goal',
  opened: 'Goal opened',
  edit: 'Edit goal',
  full: (most: number): string => `A child can have ${most} goals. Close one to make room.`,
  form: {
    name: 'Name',
    picture: 'Picture',
    target: 'Target',
    belowSaved: (saved: string): string => `The goal already holds ${saved}.`,
    onlyPayer: (payer: string): string => `Only ${payer}, who pays the bonus, can raise it or the target.`,
    open: 'Open goal',
    mayCorrect: 'You can correct the name and the target. No money moves now.',
  },
  fromAllowance: { title: 'From the allowance', detail: 'A part of each can go in by itself' },
  bonus: {
    title: 'Monthly bonus',
    none: 'None',
    rate: (percent: number): string => `${percent}% a month`,
    invitation: 'Reward saving: on the 1st, add a share of what the goal holds, from your bank balance.',
    example: (bonus: string, held: string): string =>
      `On the 1st, a goal that holds ${held} gets ${bonus} from the bank balance. It stops at the target.`,
    next: (amount: string, date: string): string => `${amount} on ${date}, at what it holds now`,
    paidBy: (payer: string): string => `Paid by ${payer}`,
    unpaid: (amount: string, date: string): string => `The ${amount} bonus of ${date} has not been paid yet.`,
    waitsForBalance: 'It is paid as soon as your bank balance covers it.',
  },
  move: {
    in: {
      title: 'Put in',
      hint: (name: string, most: string): string => `From the ${most} that ${name} can spend`,
      tooMuch: (most: string): string => `Only ${most} is available.`,
      order: (name: string, amount: string): string => `Save ${amount} for ${name}`,
    },
    out: {
      title: 'Take out',
      hint: (name: string, most: string): string =>
        `The goal holds ${most}. ${name} can spend what you take out.`,
      tooMuch: (most: string): string => `The goal holds only ${most}.`,
      order: (name: string, amount: string): string => `Free ${amount} of ${name}'s savings`,
    },
    pastTarget: (room: string): string => `${room} is enough to reach the goal.`,
    inGoalAfter: 'In the goal afterwards',
    toSpendAfter: 'To spend afterwards',
    nothingToSave: (name: string): string => `${name} has no money to put in. Send some first.`,
  },
  withdrawal: {
    amount: 'Amount to free',
    approve: (amount: string): string => `Free ${amount}`,
    done: 'Savings freed',
    checkPlaces: 'Will the card work where this is sold?',
    worksIn: (places: string): string => `It works in: ${places}.`,
    worksNowhere: 'No kind of place is switched on.',
    closeToo: 'Close the goal too',
    closeTooDetail: 'It will be empty. Left open, it starts again from zero.',
    alsoCloses: 'This also closes the goal.',
  },
  close: {
    label: 'Close goal',
    detail: (name: string, amount: string): string => `${name} will be able to spend the ${amount} in it.`,
  },
  command: {
    open: (name: string, goal: string): string => `Open “${goal}” for ${name}`,
    edit: (name: string, goal: string): string => `Change ${name}'s goal “${goal}”`,
    close: (name: string, goal: string): string => `Close ${name}'s goal “${goal}”`,
  },
  moves: {
    title: 'In and out',
    none: 'Nothing has been put in yet.',
    offline: 'Shown when you are back online',
    more: 'Show more',
    origins: {
      guardianIn: (guardian: string): string => `${guardian} put it in`,
      guardianOut: (guardian: string): string => `${guardian} took it out`,
      requestIn: (name: string): string => `${name} saved`,
      requestOut: 'Freed on request',
      allowance: 'From the allowance',
      bonus: 'Bonus',
      clearing: 'Covered a card charge',
      closing: 'Goal closed',
      unknown: 'Movement',
    },
  },
};

export const goalsForChild: typeof goals = {
  ...goals,
  restIsSaved: "The money that was missing is in your piggy bank, and the card doesn't take from there.",
  see: 'See my piggy bank',
  reached: 'You did it!',
  moves: {
    ...goals.moves,
    origins: {
      ...goals.moves.origins,
      guardianOut: (guardian) => `${guardian} took it out for you`,
      requestIn: () => 'You saved',
      requestOut: 'You took it out',
      allowance: 'From your allowance',
      bonus: 'Prize for saving',
      clearing: 'Paid for a purchase',
    },
  },
};

const notSavedCauses: Partial<Record<ProblemCode, string>> = {
  insufficient_balance: 'By then you had less than that to spend.',
  invalid_input: 'By then your goal needed less than that.',
  not_found: 'By then that goal was closed.',
};

/** The child's own screens. */
export const piggy = {
  total: (amount: string): string => `You have ${amount} in your piggy bank.`,
  empty: 'What shall we save up for?',
  emptyDetail: 'Choose something you really want. Then save a little at a time.',
  saveUp: 'I want to save up for this',
  newWish: 'Save up for something',
  start: 'Start saving',
  howMuch: 'How much to save',
  chooseAmount: 'Choose how much',
  save: (amount: string): string => `Save ${amount}`,
  notSentYet: (amount: string): string => `${amount} not sent yet`,
  notSaved: {
    title: "It didn't go into the piggy bank",
    causes: notSavedCauses,
    nothingLost: 'No money was lost.',
  },
  askForMoney: 'Ask for the money',
  allowancesToGo: (count: number): string => `${count} more ${count === 1 ? 'allowance' : 'allowances'}`,
  manyAllowances: (count: number): string => `More than ${count} allowances`,
  pace: {
    steady: (amount: string): string => `Saving ${amount} of each`,
    uneven: 'Saving a part of each',
    ifAll: 'If you save all that you can',
  },
  bonus: {
    coming: (amount: string): string => `Grows by ${amount} on the 1st`,
    ifSaved: 'What you save grows on the 1st',
    late: 'Your prize is late',
    from: (guardian: string): string => `${guardian}'s prize for saving`,
  },
  amount: {
    save: { title: 'Save', tooMuch: (most: string): string => `You can save up to ${most}.` },
    withdraw: {
      title: 'Ask to take out',
      tooMuch: (most: string): string => `You can ask for up to ${most}.`,
    },
  },
  wish: {
    ask: 'Save up for something',
    howMuch: 'The price',
    whatFor: 'What do you want?',
    reason: 'Name',
    reasonHint: 'Or write what it is',
    says: {
      howMuch: 'How much does it cost? Tap the notes and coins. A guess is fine.',
      asking: (amount: string): string => `You want to save up ${amount}.`,
      whatFor: 'Tap a picture of what you want. You can also take a photo, or tap the microphone and talk.',
    },
  },
  says: {
    list: 'Tap a picture to save for it.',
    wish: 'To save up for something new, tap the magic wand.',
    saveUp: 'To save up for this, tap the pig.',
    see: 'To see your piggy bank, tap the pig at the bottom.',
    start: 'To start saving, tap the pig.',
    save: 'To save, tap a coin or a note, and then the pig.',
    chooseFirst: 'First tap a coin or a note.',
    saving: (amount: string): string => `${amount} for the piggy bank!`,
    notSentYet: (amount: string): string => `${amount} will go in as soon as there is internet.`,
    noMoney: 'When more money comes, you can save it here.',
    withdraw: 'To ask to take some out, tap the money with wings.',
    askForMoney: 'To ask for the money, tap the child with a raised hand.',
    amount: {
      save: 'How much do you want to save? Tap the notes and coins, and then the pig.',
      withdraw: 'How much do you want to take out? Tap the notes and coins, and then the rocket.',
    },
  },
};
