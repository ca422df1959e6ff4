import type { Child, Guardian } from '@pataca/domain';

import { lock } from '@/features/lock/auto-lock';
import { chooseBiometrics } from '@/features/lock/pin.service';
import { keepQueueOnlyFor } from '@/features/outbox/outbox.service';
import type { PinRecord } from '@/features/session/credentials';
import { selectOwnId } from '@/features/session/person';
import { beginSession, setFarewell, signOut } from '@/features/session/session.service';
import { familyListed, received } from '@/store/family.slice';
import type { Household, Seat } from '@/store/household';
import { selectQueue } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

type Newcomer = { token: string } & (
  { guardian: Guardian } | { child: Child; pin: PinRecord; locked: boolean }
);

/** Their own if they are here already or left a queue, and otherwise one where nobody's queue waits. */
async function seatFor(personId: string, household: Household): Promise<Seat> {
  const own = household.seats.find(({ store }) => {
    const state = store.getState();
    return selectOwnId(state) === personId || selectQueue(state).some(({ childId }) => childId === personId);
  });
  if (own) {
    await own.store.dispatch(signOut());
    return own;
  }
  if (household.people.length > 0)
    return household.vacantSeat(({ store }) => selectQueue(store.getState()).length === 0);

  // With everyone gone, the device may have changed hands.
  for (const { store } of household.seats) await store.dispatch(keepQueueOnlyFor(personId));
  return household.current;
}

/** Gives a person whom the server has let in their place on this device. */
export function admit(newcomer: Newcomer): Thunk {
  return async (_dispatch, _getState, { household }) => {
    const seat = await seatFor(('child' in newcomer ? newcomer.child : newcomer.guardian).id, household);
    await household.keepSeats();
    // They stay off if the newcomer leaves again, whose face or finger may by then be saved on the device.
    for (const { store } of household.people) await store.dispatch(chooseBiometrics(false));
    for (const { store } of household.seats) await store.dispatch(setFarewell(null));

    const { dispatch } = seat.store;
    if ('child' in newcomer) {
      await dispatch(beginSession('child', newcomer.token, newcomer.pin, newcomer.locked));
      dispatch(familyListed({ children: [newcomer.child] }));
    } else {
      await dispatch(beginSession('guardian', newcomer.token));
      dispatch(received({ guardian: newcomer.guardian }));
    }
    // A late reply can find the device in someone else's hands.
    if (!household.enter(seat)) dispatch(lock());
  };
}
