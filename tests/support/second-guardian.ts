import { Guardianships } from '@pataca/server/core/families/guardianship.model';

import { enrolGuardian } from './api';

export const idOf = async (guardian) => (await guardian.get('/me')).guardian.id;

/** Another guardian of the child, with R$30 in the bank. */
export async function addGuardian(server, child) {
  const second = await enrolGuardian(server, 3000);
  const key = { childId: child.id, guardianId: await idOf(second) };
  const book = (change) =>
    server.services.ledger.book(
      (booking) => ({ account: booking.child('system', child.id) }),
      (_found, booking) => change(booking),
    );
  await book((booking) =>
    booking.insert(Guardianships, { ...key, nickname: 'Papai', createdAt: booking.now }),
  );
  return {
    ...second,
    id: key.guardianId,
    leave: () => book((booking) => booking.remove(Guardianships, key)),
  };
}
