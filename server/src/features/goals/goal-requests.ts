import { mailGuardians } from '../../core/ledger/mail';
import { found, Refusal } from '../../platform/refusal';
import { askedUnlessCorrected, type KindRules, type Wish } from '../requests/kind-rules';
import { allowCategory } from '../requests/money-requests';
import { USUAL_MAIL } from '../requests/request.letters';

import { openGoal } from './goal-changes';
import { goalWishLetters, withdrawalLetters } from './goal.letters';
import { Goals, type GoalRecord } from './goal.model';
import { findOpenGoal, moveSavings, requireHeld } from './savings';

function wishAbout({ id, name, picture }: GoalRecord, amountCents: number): Wish {
  return { amountCents, reason: name, picture, goalId: id };
}

export const goalRequests: KindRules<'goal'> = {
  wish: (_account, { amountCents, reason }) => ({ amountCents, reason }),
  onAsked: (account, { amountCents }) =>
    mailGuardians(account, goalWishLetters(account.child.firstName, amountCents), USUAL_MAIL),
  answer: {
    approvedCents: askedUnlessCorrected,
    async approve({ account, request: { id, reason, picture }, approval, cents }) {
      const { booking } = account;
      if (await booking.read(Goals.count({ id })))
        throw new Refusal('id_reused', 'A goal already has this id');
      booking.reserveId('goal', id);
      await openGoal(account, {
        id,
        name: approval.name ?? reason,
        targetCents: found(cents),
        picture,
        requestId: id,
      });
    },
  },
};

export const saveRequests: KindRules<'save'> = {
  async wish(account, { id, goalId, amountCents }) {
    const goal = await findOpenGoal(account, goalId);
    moveSavings(account, goal, amountCents, 'request', id);
    return wishAbout(goal, amountCents);
  },
};

export const withdrawRequests: KindRules<'withdraw'> = {
  async wish(account, { goalId, amountCents }) {
    const goal = await findOpenGoal(account, goalId);
    requireHeld(goal, amountCents);
    return wishAbout(goal, amountCents);
  },
  onAsked: (account, { amountCents }) =>
    mailGuardians(account, withdrawalLetters(account.child.firstName, amountCents), USUAL_MAIL),
  answer: {
    approvedCents: askedUnlessCorrected,
    async approve({ account, request, approval, cents }) {
      const freedCents = found(cents);
      if (freedCents > request.amountCents) throw new Refusal('amount_above_request');
      const goal = await findOpenGoal(account, found(request.goalId));
      moveSavings(account, goal, -freedCents, 'request', request.id);
      await allowCategory(account, approval);
    },
  },
};
