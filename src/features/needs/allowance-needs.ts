import { dateName } from '@/features/allowances/describe-allowance';
import { shortfallOf } from '@/features/allowances/paydays';
import { selectOpenChildren } from '@/store/family.selectors';

import type { NeedSource } from './need';

export const allowanceNeeds: NeedSource = (state, t, now) => {
  const { guardian } = state.family;
  const shortfall = guardian && shortfallOf(guardian, selectOpenChildren(state), now);
  if (!shortfall) return [];
  const { child, origin, id, date, missed } = shortfall.payment;
  const when = missed ? t.allowances.unpaid : dateName(date, now, t);
  return [
    {
      key: 'shortfall',
      about: child,
      title: t.allowances.short[origin](child.firstName),
      detail: t.allowances.short.detail(when, t.format.money(shortfall.missingCents)),
      href: origin === 'allowance' ? `/child/${child.id}/allowance?id=${id}` : `/goal/${id}`,
    },
  ];
};
