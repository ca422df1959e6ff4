import type { Category, Child } from '@pataca/domain';
import pLimit from 'p-limit';
import { useRef, useState, type ReactNode } from 'react';

import { problemOf, type ProblemCode } from '@/api/problem';
import { showToast } from '@/components/toasts';
import { restrictChild } from '@/features/children/child.service';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { useIsMounted } from '@/hooks/use-is-mounted';
import { useTexts, type Texts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

export type Restriction = Category | 'abroad';

interface Flip {
  restriction: Restriction;
  allowed: boolean;
}

interface Restrictions {
  /** As the server has it. */
  isAllowed: (restriction: Restriction) => boolean;
  /** As the switch shows it, which runs ahead while a save is under way. */
  isOn: (restriction: Restriction) => boolean;
  flip: (restriction: Restriction, allowed: boolean) => void;
  failure: { title: string; problem: ProblemCode } | null;
  sheet: ReactNode;
}

export function restrictionName(restriction: Restriction, words: Texts['restrictions']): string {
  return restriction === 'abroad' ? words.allowAbroad : words.categories[restriction].name;
}

/** A switch moves at once and saves alone. The first change of a visit asks for confirmation. */
export function useRestrictions(child: Child): Restrictions {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const { confirm, sheet } = useConfirmation();
  const isMounted = useIsMounted();
  const pinHash = useRef<string | null>(null);
  // Saves take turns, so that fast flipping ends in the last state chosen.
  const [inTurn] = useState(() => pLimit(1));
  const [unsaved, setUnsaved] = useState<Flip[]>([]);
  const [failure, setFailure] = useState<Restrictions['failure']>(null);

  async function save({ restriction, allowed }: Flip): Promise<void> {
    pinHash.current = pinHash.current ?? (await confirm({ title: t.restrictions.question(child.firstName) }));
    if (pinHash.current === null) {
      inTurn.clearQueue();
      return setUnsaved([]);
    }
    const change =
      restriction === 'abroad' ? { allowAbroad: allowed } : { categories: { [restriction]: allowed } };
    await dispatch(restrictChild({ childId: child.id, ...change }, pinHash.current));
  }

  function report(restriction: Restriction, problem: ProblemCode): void {
    const title = t.restrictions.notSaved(restrictionName(restriction, t.restrictions));
    if (isMounted()) setFailure({ title, problem });
    else showToast({ icon: 'alert', title });
  }

  function flip(restriction: Restriction, allowed: boolean): void {
    const flipped = { restriction, allowed };
    setFailure(null);
    setUnsaved((earlier) => [flipped, ...earlier]);
    inTurn(save, flipped)
      .catch((error: unknown) => report(restriction, problemOf(error)))
      .finally(() => setUnsaved((flips) => flips.filter((each) => each !== flipped)));
  }

  const isAllowed = (restriction: Restriction): boolean =>
    restriction === 'abroad' ? child.allowAbroad : child.categories[restriction];
  const isOn = (restriction: Restriction): boolean =>
    unsaved.find((each) => each.restriction === restriction)?.allowed ?? isAllowed(restriction);

  return { isAllowed, isOn, flip, failure, sheet };
}
