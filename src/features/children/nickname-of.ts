import type { Child } from '@pataca/domain';

import type { Texts } from '@/i18n/use-texts';
import type { PhoneState } from '@/store/root-reducer';

/** What the child calls a guardian: the one named, or else the account's holder. */
export function nicknameOf(child: Child | undefined, t: Texts, guardianId?: string | null): string {
  const guardian = child?.guardians.find(({ id, holder }) => (guardianId ? id === guardianId : holder));
  return guardian?.nickname ?? t.children.yourGuardian;
}

/** What the child calls the guardian who is signed in. */
export const selectOwnNickname = ({ family }: PhoneState, child: Child | undefined): string =>
  child?.guardians.find(({ id }) => id === family.guardian?.id)?.nickname ?? '';
