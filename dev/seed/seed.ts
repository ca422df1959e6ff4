import { randomUUID } from 'node:crypto';

import { saoPauloDate, switchesAllowing, type AvatarColor } from '@pataca/domain';
import type { ChildCaller } from '@pataca/server/core/sessions/caller';
import type { Services } from '@pataca/server/services';
import { set, subDays, subMonths } from 'date-fns';

import type { DevServer } from '../server/dev-server';

import { DEMO_GUARDIAN, DEMO_SHOPS, type DemoShop } from './demo-family';

const HISTORY_DAYS = 92;

interface DemoChild {
  firstName: string;
  age: number;
  avatarColor: AvatarColor;
  last4: string;
  weeklyCents: number;
  habits: { everyDays: number; hours: number; shop: DemoShop; says?: string; reversed?: true }[];
  wishes: { daysAgo: number; amountCents: number; reason: string; approvedCents?: number; reply?: string }[];
}

const CHILDREN: DemoChild[] = [
  {
    firstName: 'Luna',
    age: 9,
    avatarColor: 'grape',
    last4: '4821',
    weeklyCents: 6000,
    habits: [
      { everyDays: 5, hours: 8, shop: DEMO_SHOPS.metro, says: 'Fui para a natação com a vovó' },
      { everyDays: 3, hours: 10, shop: DEMO_SHOPS.canteen, says: 'Pão de queijo e suco' },
      { everyDays: 29, hours: 12, shop: DEMO_SHOPS.restaurant },
      { everyDays: 13, hours: 14, shop: DEMO_SHOPS.stationer, says: 'Canetinhas para o trabalho de artes' },
      { everyDays: 41, hours: 15, shop: DEMO_SHOPS.cinema, reversed: true },
      { everyDays: 22, hours: 16, shop: DEMO_SHOPS.cinema, says: 'Filme com a Bia' },
      { everyDays: 9, hours: 17, shop: DEMO_SHOPS.bakery, says: 'Sonho de goiabada' },
      { everyDays: 37, hours: 19, shop: DEMO_SHOPS.online },
    ],
    wishes: [
      { daysAgo: 40, amountCents: 8000, reason: 'Patins novos', reply: 'Vamos juntar um pouco toda semana?' },
      { daysAgo: 12, amountCents: 4000, reason: 'Presente de aniversário da Bia', approvedCents: 3000 },
      { daysAgo: 1, amountCents: 3000, reason: 'Livro de dinossauros na feira da escola' },
    ],
  },
  {
    firstName: 'Téo',
    age: 6,
    avatarColor: 'orange',
    last4: '7305',
    weeklyCents: 2000,
    habits: [
      { everyDays: 4, hours: 10, shop: DEMO_SHOPS.canteen, says: 'Lanche' },
      { everyDays: 31, hours: 15, shop: DEMO_SHOPS.toyShop },
      { everyDays: 15, hours: 17, shop: DEMO_SHOPS.bakery, says: 'Picolé' },
    ],
    wishes: [{ daysAgo: 20, amountCents: 1000, reason: 'Figurinhas', approvedCents: 1000 }],
  },
];

async function openAccount(
  services: Services,
  guardianId: string,
  { firstName, age, avatarColor, last4 }: DemoChild,
): Promise<ChildCaller & { cardId: string }> {
  const { childService, cardService } = services;
  const [childId, cardId] = [randomUUID(), randomUUID()];
  const caller = { guardianId, childId };
  await childService.open(caller, {
    id: childId,
    firstName,
    avatarColor,
    birthDate: saoPauloDate(subMonths(new Date(), age * 12 + 5)),
  });
  await childService.restrict(caller, {
    childId,
    categories: switchesAllowing(['snack_bars', 'stationery_books', 'transport', 'entertainment']),
  });
  await cardService.request(caller, { id: cardId, childId });
  await cardService.markIssued({ type: 'card.issued', id: randomUUID(), cardId, last4 });
  await cardService.act(caller, { cardId }, 'activate');
  return { ...caller, cardId };
}

async function liveThreeMonths(
  { services, clock }: DevServer,
  guardianId: string,
  child: DemoChild,
): Promise<void> {
  const { transferService, purchaseService, statementService, explanationService, requestService } = services;
  const today = new Date();
  clock.set(subDays(today, HISTORY_DAYS + 1));
  const { cardId, ...caller } = await openAccount(services, guardianId, child);
  const { childId } = caller;
  const noFiles = { picture: null, audioPath: null, photoPath: null };

  for (let day = 1; day <= HISTORY_DAYS; day++) {
    const daysAgo = HISTORY_DAYS - day;
    const hasComeTo = (hours: number): boolean => {
      clock.set(set(subDays(today, daysAgo), { hours, minutes: (day * 7 + hours * 11) % 60 }));
      return clock.now() < today;
    };

    if (day % 7 === 1 && hasComeTo(7)) {
      await transferService.send(caller, {
        id: randomUUID(),
        childId,
        amountCents: child.weeklyCents,
        note: 'Lanche da semana',
        direction: 'to_child',
      });
    }
    for (const { everyDays, hours, shop, says, reversed } of child.habits) {
      if (day % everyDays !== 0 || !hasComeTo(hours)) continue;
      const id = randomUUID();
      await purchaseService.decide({
        type: 'purchase.requested',
        id,
        cardId,
        channel: 'in_store',
        originalAmount: null,
        originalCurrency: null,
        ...shop,
      });
      const [entry] = (await statementService.page(caller, { childId, filter: 'all', limit: 1 })).entries;
      if (entry && says && daysAgo > 1)
        await explanationService.explain(caller, {
          id: randomUUID(),
          targetType: 'entry',
          targetId: entry.id,
          text: says,
          ...noFiles,
        });
      if (reversed)
        await purchaseService.reverse({
          type: 'purchase.reversed',
          id: randomUUID(),
          purchaseId: id,
          amountCents: null,
        });
    }
    for (const { amountCents, reason, approvedCents, reply } of child.wishes.filter(
      (wish) => wish.daysAgo === daysAgo && hasComeTo(20),
    )) {
      const { id } = await requestService.ask(caller, { id: randomUUID(), amountCents, reason, ...noFiles });
      if (approvedCents) await requestService.approve(caller, id, approvedCents, null);
      if (reply) await requestService.decline(caller, id, reply);
    }
  }
  clock.reset();
}

/** Gives the demo guardian's id. A guardian with a history is left alone. */
export async function seedDemoFamily(server: DevServer): Promise<string> {
  const { bankService, sessionService, signInService } = server.services;
  const { password, ...customer } = DEMO_GUARDIAN;
  const { id: guardianId, revision } = await bankService.receive({
    type: 'customer.enrolled',
    id: 'demo-enrolment',
    ...customer,
  });
  if (revision > 1) return guardianId;

  const session = await sessionService.authenticate(await sessionService.open({ guardianId, childId: null }));
  await signInService.setPassword(session, password);
  await sessionService.signOut(session, false);
  await bankService.receive({
    type: 'account.moved',
    id: 'demo-salary',
    bankAccountId: customer.bankAccountId,
    amountCents: 598_035,
  });
  for (const child of CHILDREN) await liveThreeMonths(server, guardianId, child);
  return guardianId;
}
