import type { Child } from '@pataca/domain';

import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { nicknameOf } from './nickname-of';

export const isHeldBy = ({ guardians }: Child, guardianId: string | undefined): boolean =>
  !guardians.some(({ id, holder }) => holder && id !== guardianId);

/** What any guardian but the account's holder is told of an action that is the holder's alone. */
export function useHoldersOnly(child: Child): string | undefined {
  const t = useTexts();
  const ownId = usePhoneState(selectGuardianId);
  return isHeldBy(child, ownId) ? undefined : t.guardians.holdersOnly(nicknameOf(child, t));
}
