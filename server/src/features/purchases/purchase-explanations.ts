import { awaitsExplanation, canBeExplained } from '@pataca/domain';

import { Entries } from '../../core/ledger/entry.model';
import type { Operand, Query } from '../../platform/database/query';
import { invalidFields, Refusal } from '../../platform/refusal';
import type { ReviseTarget } from '../explanations/explanation.service';
import { justificationOf } from '../explanations/justification.view';

import { Purchases } from './purchase.model';

export function isExplained(refId: Operand<string>): Query<boolean> {
  return Entries.all({ refId }, { with: ({ id }) => ({ justification: justificationOf('entry', id) }) }).map(
    (entries) => entries.some(({ justification }) => justification),
  );
}

export const revisePurchaseEntry: ReviseTarget = async (account, id, explained) => {
  const entry = await account.booking.read(
    Entries.one({ id }, { with: ({ refId }) => ({ purchase: Purchases.one({ id: refId }) }) }),
  );
  if (entry?.childId !== account.child.id) throw new Refusal('not_found');
  if (!canBeExplained(entry.kind))
    throw invalidFields({ targetId: 'Only a purchase or a declined attempt can be explained' });
  if (explained.before !== explained.after && awaitsExplanation({ ...entry, justification: null }))
    account.countUnexplained(explained.after ? -1 : 1);
  account.reviseEntries(entry.refId);
};
