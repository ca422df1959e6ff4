import type { AvatarColor, LimitChoice, Picture, ShopRule } from '@pataca/domain';

import { CARD_STORIES, type CardStory } from './card-stories';
import { DEMO_SHOPS, type DemoShop } from './demo-family';
import type { DemoPocketMoney } from './pocket-money';

export interface DemoChild {
  firstName: string;
  age: number;
  avatarColor: AvatarColor;
  last4: string;
  pocketMoney: DemoPocketMoney;
  limits: LimitChoice[];
  habits: {
    everyDays: number;
    hours: number;
    shop: DemoShop;
    says?: string;
    picture?: Picture;
    reversed?: true;
    /** Set today, after the history. */
    rule?: ShopRule;
  }[];
  cardStories?: CardStory[];
  wishes: {
    daysAgo: number;
    amountCents: number;
    reason: string;
    picture: Picture;
    approvedCents?: number;
    reply?: string;
  }[];
}

/** Téo, at six, is an early reader. */
export const DEMO_CHILDREN: DemoChild[] = [
  {
    firstName: 'Luna',
    age: 9,
    avatarColor: 'grape',
    last4: '4821',
    pocketMoney: {
      allowance: { amountCents: 6000, savePercent: 0, nightsAway: 1 },
      goal: { name: 'Bola oficial', targetCents: 18_000, picture: 'sport' },
      saves: [
        { daysAgo: 38, amountCents: 2000 },
        { daysAgo: 19, amountCents: 2500 },
        { daysAgo: 4, amountCents: 1500 },
      ],
      tasks: [
        {
          title: 'Passear com o cachorro',
          rewardCents: 300,
          repeat: 'day',
          picture: 'dog_walk',
          doneDaysAgo: [9, 5, 3, 1],
        },
        { title: 'Ler um livro', rewardCents: 1000, repeat: 'once', picture: 'reading', doneDaysAgo: [] },
      ],
    },
    limits: [],
    habits: [
      {
        everyDays: 5,
        hours: 8,
        shop: DEMO_SHOPS.metro,
        says: 'Fui para a natação com a vovó',
        picture: 'transport',
      },
      { everyDays: 3, hours: 10, shop: DEMO_SHOPS.canteen, says: 'Pão de queijo e suco', picture: 'snack' },
      { everyDays: 29, hours: 12, shop: DEMO_SHOPS.restaurant },
      {
        everyDays: 13,
        hours: 14,
        shop: DEMO_SHOPS.stationer,
        says: 'Canetinhas para o trabalho de artes',
        picture: 'school',
      },
      { everyDays: 41, hours: 15, shop: DEMO_SHOPS.cinema, reversed: true },
      { everyDays: 22, hours: 16, shop: DEMO_SHOPS.cinema, says: 'Filme com a Bia' },
      { everyDays: 9, hours: 17, shop: DEMO_SHOPS.bakery, says: 'Sonho de goiabada' },
      { everyDays: 37, hours: 19, shop: DEMO_SHOPS.online },
    ],
    cardStories: CARD_STORIES,
    wishes: [
      {
        daysAgo: 40,
        amountCents: 8000,
        reason: 'Bola oficial',
        picture: 'sport',
        reply: 'Vamos juntar um pouco toda semana?',
      },
      {
        daysAgo: 12,
        amountCents: 4000,
        reason: 'Presente de aniversário da Bia',
        picture: 'gift',
        approvedCents: 3000,
      },
      { daysAgo: 1, amountCents: 3000, reason: 'Livro de dinossauros na feira da escola', picture: 'book' },
    ],
  },
  {
    firstName: 'Téo',
    age: 6,
    avatarColor: 'orange',
    last4: '7305',
    pocketMoney: {
      allowance: { amountCents: 3000, savePercent: 25, nightsAway: 3 },
      goal: { name: 'Minha bicicleta', targetCents: 30_000, picture: 'bicycle', bonusPercent: 2 },
      saves: [{ daysAgo: 10, amountCents: 500 }],
      tasks: [
        {
          title: 'Arrumar a cama',
          rewardCents: 100,
          repeat: 'day',
          picture: 'bed',
          doneDaysAgo: [6, 4, 2, 1],
        },
        { title: 'Regar as plantas', rewardCents: 200, repeat: 'week', picture: 'plant', doneDaysAgo: [] },
        {
          title: 'Arrumar os brinquedos',
          rewardCents: 200,
          repeat: 'week',
          picture: 'tidying',
          doneDaysAgo: [15, 8],
        },
      ],
    },
    limits: [
      { category: 'snack_bars', period: 'day', amountCents: 1200 },
      { category: null, period: 'week', amountCents: 6000 },
    ],
    habits: [
      { everyDays: 4, hours: 10, shop: DEMO_SHOPS.canteen, picture: 'snack', rule: 'allow' },
      { everyDays: 44, hours: 13, shop: DEMO_SHOPS.sweetShop, picture: 'sweet', rule: 'block' },
      { everyDays: 31, hours: 15, shop: DEMO_SHOPS.toyShop },
      { everyDays: 15, hours: 17, shop: DEMO_SHOPS.bakery, picture: 'ice_cream' },
    ],
    wishes: [{ daysAgo: 20, amountCents: 1000, reason: 'Figurinhas', picture: 'toy', approvedCents: 1000 }],
  },
];
