import { randomUUID } from 'node:crypto';

import { periodAround, saoPauloDate, switchesAllowing, type ShopRuleInput } from '@pataca/domain';
import type { Caller } from '@pataca/server/core/families/access';
import { cards } from '@pataca/server/features/cards/cards';
import { children } from '@pataca/server/features/children/children';
import { explanations } from '@pataca/server/features/explanations/explanations';
import { purchases } from '@pataca/server/features/purchases/purchases';
import { requests } from '@pataca/server/features/requests/requests';
import { restrictions } from '@pataca/server/features/restrictions/restrictions';
import { shops } from '@pataca/server/features/shops/shops';
import { statement } from '@pataca/server/features/statement/statement';
import type { Services } from '@pataca/server/services';
import { add, min, subDays, subMonths } from 'date-fns';

import type { DevServer } from '../server/dev-server';

import { playCardStory } from './card-stories';
import { DEMO_CHILDREN, type DemoChild } from './demo-children';
import { DEMO_GUARDIAN, DEMO_SECOND_GUARDIAN } from './demo-family';
import { enrolDemoGuardian, joinAsSecond } from './demo-guardians';
import { setUpPocketMoney } from './pocket-money';

const HISTORY_DAYS = 92;

async function openAccount(
  services: Services,
  guardian: Caller,
  { firstName, age, avatarColor, last4 }: DemoChild,
): Promise<{ childId: string; cardId: string }> {
  const [childId, cardId] = [randomUUID(), randomUUID()];
  await services.serviceOf(children).open(guardian, {
    id: childId,
    firstName,
    avatarColor,
    nickname: 'Mamãe',
    consent: true,
    birthDate: saoPauloDate(subMonths(new Date(), age * 12 + 5)),
  });
  await services.serviceOf(restrictions).restrict(guardian, {
    childId,
    categories: switchesAllowing(['snack_bars', 'stationery_books', 'transport', 'entertainment']),
  });
  await services.serviceOf(cards).request(guardian, { id: cardId, childId });
  await services.serviceOf(cards).markIssued({ type: 'card.issued', id: randomUUID(), cardId, last4 });
  await services.serviceOf(cards).act(guardian, { cardId }, 'activate');
  return { childId, cardId };
}

async function liveThreeMonths(
  server: DevServer,
  guardianId: string,
  secondId: string,
  child: DemoChild,
): Promise<void> {
  const { services, clock } = server;
  const today = new Date();
  clock.set(subDays(today, HISTORY_DAYS + 1));
  const guardian = { guardianId, childId: null };
  const { childId, cardId } = await openAccount(services, guardian, child);
  const second = { guardianId: secondId, childId: null };
  await joinAsSecond(services, guardian, second, childId);
  const device = { guardianId, childId };
  const noFiles = { audioPath: null, photoPath: null };
  const shopRules = new Map<string, ShopRuleInput>();
  const playPocketMoney = await setUpPocketMoney(services, device, child.pocketMoney, saoPauloDate(today));

  for (let day = 1; day <= HISTORY_DAYS; day++) {
    const daysAgo = HISTORY_DAYS - day;
    const hasComeTo = (hours: number): boolean => {
      const midnight = periodAround('day', subDays(today, daysAgo)).from;
      const time = add(midnight, { hours, minutes: (day * 7 + hours * 11) % 60 });
      // Due work follows the clock, so it must never run ahead.
      clock.set(min([time, today]));
      return time < today;
    };

    if (hasComeTo(6)) await services.dueWork.catchUp();
    for (const { everyDays, hours, shop, says = null, picture = null, reversed, rule } of child.habits) {
      if (day % everyDays !== 0 || !hasComeTo(hours)) continue;
      const id = randomUUID();
      await services.serviceOf(purchases).decide({
        type: 'purchase.requested',
        id,
        cardId,
        channel: 'in_store',
        originalAmount: null,
        originalCurrency: null,
        ...shop,
      });
      const [entry] = (
        await services.serviceOf(statement).page(guardian, { childId, filter: 'all', limit: 1 })
      ).entries;
      if (entry && rule) shopRules.set(shop.merchant, { childId, entryId: entry.id, rule });
      if (entry && (says ?? picture) && daysAgo > 1)
        await services.serviceOf(explanations).explain(device, {
          id: randomUUID(),
          targetType: 'entry',
          targetId: entry.id,
          text: says,
          picture,
          ...noFiles,
        });
      if (reversed)
        await services.serviceOf(purchases).reverse({
          type: 'purchase.reversed',
          id: randomUUID(),
          purchaseId: id,
          cardId,
          amountCents: null,
        });
    }
    for (const story of child.cardStories ?? [])
      if (story.daysAgo === daysAgo && hasComeTo(19))
        await playCardStory(server, { guardian, childId, cardId }, story);
    for (const { amountCents, reason, picture, approvedCents, reply } of child.wishes.filter(
      (wish) => wish.daysAgo === daysAgo && hasComeTo(20),
    )) {
      const { request } = await services
        .serviceOf(requests)
        .ask(device, { id: randomUUID(), kind: 'money', amountCents, reason, picture, ...noFiles });
      if (approvedCents)
        await services
          .serviceOf(requests)
          .approve(second, request.id, { kind: 'money', amountCents: approvedCents, reply: null });
      if (reply) await services.serviceOf(requests).decline(guardian, request.id, reply);
    }
    if (hasComeTo(21)) await playPocketMoney(daysAgo);
  }
  clock.reset();
  await services.serviceOf(restrictions).restrict(guardian, { childId, limits: child.limits });
  for (const rule of shopRules.values()) await services.serviceOf(shops).setRule(guardian, rule);
}

/** Gives the demo guardian's id. A guardian with a history is left alone. */
export async function seedDemoFamily(server: DevServer): Promise<string> {
  const holder = await enrolDemoGuardian(server, DEMO_GUARDIAN, 598_035);
  const second = await enrolDemoGuardian(server, DEMO_SECOND_GUARDIAN, 312_480);
  if (holder.isNew)
    for (const child of DEMO_CHILDREN) await liveThreeMonths(server, holder.id, second.id, child);
  return holder.id;
}
