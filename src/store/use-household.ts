import { createContext, use, useSyncExternalStore } from 'react';

import type { Household } from './household';

export const HouseholdContext = createContext<Household | null>(null);

export function useHousehold(): Household {
  const household = use(HouseholdContext);
  if (!household) throw new Error('useHousehold needs a HouseholdContext above it');
  return household;
}

export function useHouseholdState<Part>(select: (household: Household) => Part): Part {
  const household = useHousehold();
  return useSyncExternalStore(household.subscribe, () => select(household));
}

/** Whether anyone is on the device besides the person who is in, or who is now being added. */
export function useIsSharedDevice(): boolean {
  return useHouseholdState(({ people, current }) => people.some((seat) => seat !== current));
}

/** Whether there must be a way to "Who's there?". */
export function useExpectsOthers(): boolean {
  return useHouseholdState((household) => household.expectsOthersThan(household.current));
}
