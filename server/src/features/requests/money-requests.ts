import type { Approval } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { mailGuardians } from '../../core/ledger/mail';
import { applyRestrictions } from '../restrictions/restrictions';

import { askedUnlessCorrected, payUpTo, type KindRules } from './kind-rules';
import { newRequestLetters, USUAL_MAIL } from './request.letters';

/** Switches on the category that an approval names, if any, so that its money can be spent. */
export async function allowCategory(
  account: ChildAccount,
  { allowCategory: category }: Approval,
): Promise<void> {
  if (category)
    await applyRestrictions(account, { childId: account.child.id, categories: { [category]: true } });
}

export const moneyRequests: KindRules<'money'> = {
  wish: (_account, { amountCents, reason }) => ({ amountCents, reason }),
  onAsked: (account, { amountCents }) =>
    mailGuardians(account, newRequestLetters(account.child.firstName, amountCents), USUAL_MAIL),
  answer: {
    approvedCents: askedUnlessCorrected,
    approve: (answer) => payUpTo(answer.request, answer) ?? allowCategory(answer.account, answer.approval),
  },
};
