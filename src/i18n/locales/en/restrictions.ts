import { CATEGORY_NAMES } from '@pataca/domain';

const names = CATEGORY_NAMES.en;

export const restrictions = {
  title: 'Restrictions',
  titleOf: (name: string): string => `Restrictions for ${name}`,
  intro: (name: string): string => `${name}'s card works only where you switch it on. Changes apply at once.`,
  question: (name: string): string => `Change where ${name}'s card works?`,
  allowAbroad: 'Allow purchases abroad',
  abroadDetail: 'Foreign websites count as abroad',
  adultOnly: 'Betting, bars, tobacconists and cash withdrawals are always declined.',
  abroad: 'Purchases abroad',
  switchOn: (what: string, name: string): string => `Switch on “${what}” for ${name}`,
  switchOff: (what: string, name: string): string => `Switch off “${what}” for ${name}`,
  trip: {
    title: 'Trip',
    plan: 'Only until a date',
    change: 'Change the last day',
    endsByItself: 'It switches off by itself afterwards',
    until: (date: string): string => `Until ${date}`,
    lastDay: 'Last day',
    lengths: 'Usual lengths',
    days: (count: number): string => `${count} days`,
    over: 'That day is over. Choose today or a later one.',
    endsOn: (date: string): string => `Until the end of ${date}, Brasília time.`,
    explains: (name: string): string =>
      `From now until that day, ${name}'s card also works outside Brazil, in the same kinds of shop and within the same limits.`,
    save: 'Allow abroad until then',
    command: (date: string, name: string): string => `Allow purchases abroad for ${name} until ${date}`,
  },
  categories: {
    restaurants: { name: names.restaurants, examples: 'Restaurants, pizzerias, buffets' },
    snack_bars: { name: names.snack_bars, examples: 'School canteens, bakeries, ice cream' },
    entertainment: { name: names.entertainment, examples: 'Cinemas, parks, museums' },
    stationery_books: { name: names.stationery_books, examples: 'Stationers, bookshops, newsstands' },
    supermarkets: { name: names.supermarkets, examples: 'Supermarkets, grocers, butchers' },
    transport: { name: names.transport, examples: 'Bus, metro, taxis' },
    pharmacies: { name: names.pharmacies, examples: 'Pharmacies and drugstores' },
    toys_games: { name: names.toys_games, examples: 'Toy shops and game shops' },
    online: { name: names.online, examples: 'Any site or app, whatever it sells' },
    other: { name: names.other, examples: 'Clothes, pet shops and all the rest' },
  },
};
