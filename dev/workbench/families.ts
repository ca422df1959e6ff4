import { randomUUID } from 'node:crypto';

import type { Role } from '@pataca/domain';
import { endSessions } from '@pataca/server/core/sessions/session-changes';

import type { PhonePreset } from '../app/preset-phone';
import { storedPeople, TEST_PINS, testPinHash } from '../browser-phone';
import { enrolCustomer } from '../seed/demo-guardians';
import type { DevServer } from '../server/dev-server';

const DEVICE_LABEL = 'Workbench';

/** A customer with money in the bank and no children yet. Gives their id. */
export function enrolEmptyFamily({ services }: DevServer): Promise<string> {
  const bankAccountId = randomUUID().slice(0, 6);
  const customer = {
    bankAccountId,
    fullName: 'Renata Nogueira',
    email: `renata-${bankAccountId}@example.com`,
  };
  return enrolCustomer(services, customer, 200_000);
}

/** Signs in the guardian and their first child, in place of the last time's. With no child, that phone is new. */
export async function presetPhones(
  server: DevServer,
  guardianId: string,
): Promise<Record<Role, PhonePreset>> {
  const { accounts, ledger } = server.services;
  await ledger.book(
    () => ({}),
    (_found, booking) => endSessions(booking, { guardianId, deviceLabel: DEVICE_LABEL }),
  );
  async function signedIn(role: Role, childId: string | null): Promise<PhonePreset> {
    const token = await server.signIn({ guardianId, childId }, testPinHash(role), DEVICE_LABEL);
    return { stored: storedPeople([{ role, token }], role), pin: TEST_PINS[role] };
  }
  const child = (await accounts.children({ guardianId, childId: null })).find(
    ({ status }) => status === 'active',
  );
  return {
    guardian: await signedIn('guardian', null),
    child: child ? await signedIn('child', child.id) : { stored: [], pin: '' },
  };
}
