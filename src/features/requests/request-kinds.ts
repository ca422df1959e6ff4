import { PASS_MINUTES, type MoneyRequest } from '@pataca/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { DrawingName } from '@/constants/drawings';
import type { Glyph } from '@/constants/icons';
import type { Texts } from '@/i18n/use-texts';

interface KindLook {
  icon: Glyph;
  /** For a request with no picture of its own. */
  picture: DrawingName;
  /** Someone is waiting for the answer right now, so it comes first and opens straight on its answer. */
  urgent?: true;
}

export const KIND_LOOKS: Record<MoneyRequest['kind'], KindLook> = {
  money: { icon: 'hand', picture: 'other' },
  purchase: { icon: 'shop', picture: 'shop', urgent: true },
  lost_card: { icon: 'card', picture: 'card', urgent: true },
  goal: { icon: 'piggy', picture: 'wish' },
  save: { icon: 'piggy', picture: 'piggy' },
  withdraw: { icon: 'piggy', picture: 'piggy' },
  task: { icon: 'task', picture: 'task' },
  unknown: { icon: 'hand', picture: 'other' },
};

export function headlineOf(request: MoneyRequest, childName: string, t: Texts, now = new Date()): string {
  const { kind, amountCents, status, createdAt } = request;
  const hasLeftTheTill = status !== 'pending' || differenceInMinutes(now, createdAt) >= PASS_MINUTES;
  if (kind === 'purchase' && hasLeftTheTill) return t.rescue.askedEarlier(childName);
  return t.requestKinds[kind].headline(childName, t.format.money(amountCents));
}
