import { selectChildren, selectOwnAccount } from '@/store/family.selectors';
import type { PhoneState } from '@/store/root-reducer';
import { selectIsGuardian } from '@/store/session.slice';

/** Of whoever is signed in. Like their name, it is unknown while the cache is empty. */
export function selectOwnId(state: PhoneState): string | undefined {
  return (selectIsGuardian(state) ? state.family.guardian : selectOwnAccount(state))?.id;
}

/** A guardian goes by what the children call them. */
export function selectOwnName(state: PhoneState): string | undefined {
  if (!selectIsGuardian(state)) return selectOwnAccount(state)?.firstName;
  const { guardian } = state.family;
  const known = selectChildren(state).flatMap(({ guardians }) => guardians);
  return known.find(({ id }) => id === guardian?.id)?.nickname ?? guardian?.fullName.split(' ')[0];
}
