import { invalidFields, Refusal } from '../../platform/refusal';

export function balanceAfter(balanceCents: number, amountCents: number): number {
  const after = balanceCents + amountCents;
  if (after < 0) throw new Refusal('insufficient_balance');
  if (!Number.isSafeInteger(after))
    throw invalidFields({ amountCents: 'The balance would be too large to keep exactly' });
  return after;
}
