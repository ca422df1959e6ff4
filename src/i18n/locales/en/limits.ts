/** The name of a place's picture. Null for all spending. */
type Place = string | null;

const at = (place: Place, words: string): string => `${place ?? 'Your card'}: ${words}`;

export const limits = {
  allSpending: 'All spending',
  set: 'Set a limit',
  setOverall: 'Set an overall limit',
  anyPeriod: 'Per purchase, day, week or month',
  limitsOf: (what: string): string => `Limits: ${what}`,
  periods: { purchase: 'Each', day: 'Day', week: 'Week', month: 'Month' },
  per: { purchase: 'per purchase', day: 'per day', week: 'per week', month: 'per month' },
  named: { purchase: 'Limit per purchase', day: 'Daily limit', week: 'Weekly limit', month: 'Monthly limit' },
  renews: {
    purchase: 'Holds for each purchase',
    day: 'Starts again at midnight',
    week: 'Starts again on Monday',
    month: 'Starts again on the 1st',
  },
  explains: {
    purchase: (name: string): string =>
      `A purchase above this is declined, and ${name} can ask you to let it through.`,
    day: (name: string): string =>
      `What ${name} has already spent today counts. It starts again at midnight, Brasília time.`,
    week: (name: string): string =>
      `What ${name} has already spent this week counts. It starts again every Monday.`,
    month: (name: string): string =>
      `What ${name} has already spent this month counts. It starts again on the 1st.`,
  },
  upTo: (amount: string, per: string): string => `Up to ${amount} ${per}`,
  outOf: 'of',
  left: (amount: string): string => `${amount} left`,
  usedUp: 'used up',
  over: (amount: string): string => `${amount} over`,
  inForce: 'In force',
  save: 'Save limit',
  remove: (limit: string): string => `Remove ${limit.toLowerCase()}`,
  command: {
    set: (limit: string, amount: string, name: string): string => `Limit “${limit}” to ${amount} for ${name}`,
    remove: (limit: string, name: string): string => `Remove the limit “${limit}” for ${name}`,
  },
  forChild: {
    left: {
      purchase: (amount: string, place: Place): string => at(place, `up to ${amount} each time`),
      day: (amount: string, place: Place): string => at(place, `${amount} left today`),
      week: (amount: string, place: Place): string => at(place, `${amount} left this week`),
      month: (amount: string, place: Place): string => at(place, `${amount} left this month`),
    },
    when: { day: 'tomorrow', week: 'on Monday', month: 'next month' },
    again: (when: string, place: Place): string => at(place, `more ${when}`),
    againWithMoney: (when: string, place: Place): string => at(place, `more ${when}, if money comes`),
    noMoney: (place: Place): string => at(place, 'when more money comes'),
  },
};
