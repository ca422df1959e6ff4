import type { Justification, JustificationInput, JustificationRemovalInput } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { ChildCaller } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import { found } from '../../platform/refusal';

import { removeJustification, saveJustification } from './justification-changes';
import type { Target } from './justification.model';
import { justificationOf, justificationView } from './justification.view';

/** Refuses a target that is not this child's to explain. */
export type FindTarget = (
  account: ChildAccount,
  id: string,
) => Promise<{
  /** The id that the explanation is kept under. */
  targetId: string;
  /** Marks the target as changed, or refuses if it is too late for that. */
  revise: (explained: { before: boolean; after: boolean }) => void;
}>;

export class ExplanationService {
  /** Each drops its copy of the old words. The reply waits for that, so a phone repeats a call that was cut short. */
  readonly afterReplacing: ((caller: ChildCaller) => Promise<void>)[] = [];
  private readonly targets = new Map<Target['targetType'], FindTarget>();

  constructor(private readonly core: Core) {}

  addTarget(type: Target['targetType'], find: FindTarget): void {
    this.targets.set(type, find);
  }

  /** Input with no content removes the explanation. A late repeat gets whatever now stands, which may be none. */
  async explain(
    caller: ChildCaller,
    input: JustificationInput | JustificationRemovalInput,
  ): Promise<Justification | null> {
    const { childId } = caller;
    const { justification, isFirst } = await this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childId),
        outcome: booking.outcome('justification', { ...input, childId }),
      }),
      async ({ account, outcome }, booking) => {
        const { targetId, revise } = await found(this.targets.get(input.targetType))(account, input.targetId);
        const standing = await booking.read(justificationOf(input.targetType, targetId));
        if (outcome.isRepeat) return { justification: standing, isFirst: false };
        outcome.store();
        revise({ before: standing !== null, after: 'text' in input });
        if ('text' in input)
          return {
            justification: justificationView(await saveJustification(account, { ...input, targetId })),
            isFirst: standing === null,
          };
        await removeJustification(account, { ...input, targetId });
        return { justification: null, isFirst: false };
      },
    );
    if (!isFirst) for (const step of this.afterReplacing) await step(caller);
    return justification;
  }
}
