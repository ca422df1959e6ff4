import { namedCreditOf, type Child, type Entry } from '@pataca/domain';

import type { Emblem } from '@/constants/icons';
import { nicknameOf, signerOf } from '@/features/children/nickname-of';
import type { Texts } from '@/i18n/use-texts';

const CREDIT_ICONS = { allowance: 'repeat', task: 'task', bonus: 'bonus' } as const;

export function nameTransfer(
  { kind, transfer, amountCents }: Entry,
  child: Child | undefined,
  t: Texts,
): { emblem: Emblem; title: string; detail: string | null } {
  const { kinds, approvedRequest } = t.statement;
  const ink = amountCents > 0 ? 'moneyIn' : 'moneyOut';
  const note = transfer?.note ?? null;
  const credit = namedCreditOf(transfer);
  if (credit) return { emblem: { icon: CREDIT_ICONS[credit], ink }, title: kinds[credit], detail: note };

  const senderId = transfer?.guardianId;
  const sender = nicknameOf(child, t, senderId);
  const isOneOfSeveral = signerOf(child, t, senderId) !== undefined;
  const title = kinds[amountCents > 0 ? 'transfer_in' : 'transfer_out'](sender, isOneOfSeveral);
  return {
    emblem: { icon: ink, ink },
    title: kind === 'unknown' ? kinds.unknown : title,
    detail: transfer?.requestId ? approvedRequest : note,
  };
}
