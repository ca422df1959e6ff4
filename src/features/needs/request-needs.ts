import { headlineOf, KIND_LOOKS } from '@/features/requests/request-kinds';
import { selectPendingRequests } from '@/features/requests/request.selectors';
import { selectChild } from '@/store/family.selectors';

import type { NeedSource } from './need';

export const requestNeeds: NeedSource = (state, t, now) =>
  selectPendingRequests(state).flatMap((request) => {
    const { id, kind, reason, amountCents, createdAt, expiresAt, cardId } = request;
    const child = selectChild(state, request.childId);
    if (!child || kind === 'task' || (expiresAt && Date.parse(expiresAt) <= now.getTime())) return [];
    const cardIsStopped = cardId !== null && (child.card?.id !== cardId || child.card.state !== 'active');
    const urgent = KIND_LOOKS[kind].urgent && !cardIsStopped;
    const what = cardId === null ? reason : t.lostCard[cardIsStopped ? 'stopped' : 'notBlockedYet'];
    const title =
      kind === 'money'
        ? t.needs.askedForMoney(child.firstName)
        : headlineOf(request, child.firstName, t, now);
    return {
      key: id,
      about: child,
      title,
      detail: urgent ? `${what} · ${t.format.dayAndTime(createdAt, now)}` : what,
      amountCents: amountCents === 0 || title.includes(t.format.money(amountCents)) ? undefined : amountCents,
      href: `/request/${id}`,
      urgentAction: urgent ? t.requestKinds[kind].answer : undefined,
    };
  });
