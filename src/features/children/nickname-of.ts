import type { Child } from '@pataca/domain';

import type { Texts } from '@/i18n/use-texts';
import type { PhoneState } from '@/store/root-reducer';

/** What the child calls a guardian: the one named, or else the account's holder. */
export function nicknameOf(child: Child | undefined, t: Texts, guardianId?: string | null): string {
  const guardian = child?.guardians.find(({ id, holder }) => (guardianId ? id === guardianId : holder));
  const hasLeft = Boolean(guardianId && child?.guardians.length);
  return guardian?.nickname ?? (hasLeft ? t.children.formerGuardian : t.children.yourGuardian);
}

/** Who did something, unless the child has nobody else who could have. */
export function signerOf(
  child: Child | undefined,
  t: Texts,
  guardianId: string | null | undefined,
): string | undefined {
  return guardianId && child?.guardians.some(({ id }) => id !== guardianId)
    ? nicknameOf(child, t, guardianId)
    : undefined;
}

/** What the child calls the guardian who is signed in. */
export const selectOwnNickname = ({ family }: PhoneState, child: Child | undefined): string =>
  child?.guardians.find(({ id }) => id === family.guardian?.id)?.nickname ?? '';

/** Siblings call a guardian the same, so the newest child's name for them is offered for the next. */
export const selectUsualNickname = (state: PhoneState): string =>
  selectOwnNickname(state, state.family.children.at(-1));
