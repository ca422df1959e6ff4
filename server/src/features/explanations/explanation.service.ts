import type { Justification, JustificationInput, JustificationRemovalInput } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { ChildCaller } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import { found } from '../../platform/refusal';

import { removeJustification, saveJustification } from './justification-changes';
import type { Target } from './justification.model';
import { justificationOf, justificationView } from './justification.view';

/** Refuses a target that this child cannot explain, and otherwise marks it as changed. */
export type ReviseTarget = (
  account: ChildAccount,
  id: string,
  explained: { before: boolean; after: boolean },
) => Promise<void>;

export class ExplanationService {
  private readonly targets = new Map<Target['targetType'], ReviseTarget>();

  constructor(private readonly core: Core) {}

  addTarget(type: Target['targetType'], revise: ReviseTarget): void {
    this.targets.set(type, revise);
  }

  /** Input with no content removes the explanation. A late repeat gets whatever now stands, which may be none. */
  explain(
    caller: ChildCaller,
    input: JustificationInput | JustificationRemovalInput,
  ): Promise<Justification | null> {
    const { childId } = caller;
    return this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childId),
        outcome: booking.outcome('justification', { ...input, childId }),
        standing: justificationOf(input.targetType, input.targetId),
      }),
      async ({ account, outcome, standing }, booking) => {
        if (outcome.isRepeat) return standing;
        outcome.store();
        const revise = found(this.targets.get(input.targetType));
        await revise(account, input.targetId, { before: standing !== null, after: 'text' in input });
        if ('text' in input) return justificationView(await saveJustification(account, input));
        await removeJustification(booking, input);
        return null;
      },
    );
  }
}
