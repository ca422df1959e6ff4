const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const allowances = {
  title: 'Allowance',
  of: (name: string): string => `${name}'s allowance`,
  none: 'No allowance yet',
  invitation: 'Pays itself every week or month',
  add: 'New allowance',
  full: (most: number): string => `A child can have ${most} allowances. End one to add another.`,
  repeat: 'Repeat as an allowance',
  every: { week: 'Every week', month: 'Every month' },
  day: 'Day',
  weekdays: WEEKDAYS,
  shortWeekdays: WEEKDAYS.map((name) => name.slice(0, 3)),
  schedule: {
    week: (day: number): string => `every ${WEEKDAYS[day - 1]}`,
    month: (day: number): string => `on day ${day} of each month`,
  },
  shortMonths: (day: number): string => `In a month with no day ${day}, it is paid on the last day.`,
  note: 'Note (optional)',
  saving: {
    title: 'Save a part',
    off: 'Straight into the piggy bank',
    goal: 'Goal',
    part: 'Part to save',
    split: (saved: string, spendable: string): string =>
      `${saved} is saved and ${spendable} can be spent, until the goal is reached.`,
    full: 'This goal is reached, so nothing more goes into it.',
    gist: (percent: number, goal: string): string => `${percent}% to ${goal}`,
  },
  coming: 'Next dates',
  howItIsPaid: 'It leaves your bank balance at 06:00, Brasília time.',
  confirm: 'Confirm',
  next: (date: string): string => `Next: ${date}`,
  paidBy: (nickname: string): string => `Only ${nickname}, who pays it, can change it.`,
  skip: 'Skip',
  unskip: 'Undo',
  skipped: 'Skipped',
  pause: 'Pause',
  resume: 'Resume',
  paused: 'Paused',
  whilePaused: "Nothing is paid until you resume it. Dates that go by meanwhile aren't paid later.",
  end: 'End',
  unpaid: 'Not paid yet',
  whileUnpaid: (amount: string, date: string, nextDate: string): string =>
    `Your bank balance didn't cover the ${amount} due on ${date}. We'll pay it as soon as the money is there, if that is before ${nextDate}.`,
  skipUnpaid: 'Skip this payment',
  movesSkip: (date: string): string =>
    `Only one date can be skipped, so skipping this one brings back ${date}.`,
  glance: {
    soon: ['Allowance today', 'Allowance tomorrow'],
    onWeekday: (day: number): string => `Allowance on ${WEEKDAYS[day - 1]}`,
    onDate: (date: string): string => `Allowance on ${date}`,
    paused: 'Allowance paused',
    unpaid: 'Allowance not paid yet',
  },
  short: {
    allowance: (name: string): string => `Your balance doesn't cover ${name}'s allowance`,
    bonus: (name: string): string => `Your balance doesn't cover ${name}'s bonus`,
    detail: (when: string, amount: string): string => `${when} · ${amount} short`,
  },
  moons: {
    words: (nights: number): string =>
      ['Allowance today', 'Allowance in 1 night'][nights] ?? `Allowance in ${nights} nights`,
    sentence: (nights: number, amount: string): string =>
      `Your allowance of ${amount} comes ${['this morning', 'after one more sleep'][nights] ?? `after ${nights} more sleeps`}.`,
    late: "Your allowance hasn't come yet.",
  },
  command: {
    pay: (name: string, rule: string): string => `Pay ${name} ${rule}`,
    pause: (name: string): string => `Pause ${name}'s allowance`,
    resume: (name: string): string => `Resume ${name}'s allowance`,
    skip: (name: string, date: string): string => `Skip ${name}'s allowance of ${date}`,
    unskip: (name: string): string => `Stop skipping ${name}'s allowance`,
    end: (name: string): string => `End ${name}'s allowance`,
  },
};
