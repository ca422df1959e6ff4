import { mailGuardians } from '../../core/ledger/mail';
import { applyRestrictions } from '../restrictions/restrictions';

import { askedUnlessCorrected, payUpTo, type KindRules } from './kind-rules';
import { newRequestLetters, USUAL_MAIL } from './request.letters';

export const moneyRequests: KindRules<'money'> = {
  wish: (_account, { amountCents, reason }) => ({ amountCents, reason }),
  onAsked: (account, { amountCents }) =>
    mailGuardians(account, newRequestLetters(account.child.firstName, amountCents), USUAL_MAIL),
  answer: {
    approvedCents: askedUnlessCorrected,
    approve(answer) {
      const { account, request, approval } = answer;
      const unpaid = payUpTo(request, answer);
      if (unpaid || !approval.allowCategory) return unpaid;
      return applyRestrictions(account, {
        childId: request.childId,
        categories: { [approval.allowCategory]: true },
      });
    },
  },
};
