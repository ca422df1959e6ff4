import type { Caller } from '@pataca/server/core/families/access';
import { Guardians } from '@pataca/server/core/families/guardian.model';
import { bank } from '@pataca/server/features/bank/bank';
import { guardians } from '@pataca/server/features/guardians/guardians';
import { signIn } from '@pataca/server/features/sign-in/sign-in';
import type { Services } from '@pataca/server/services';

import type { DevServer } from '../server/dev-server';

import { DEMO_SECOND_GUARDIAN, type DEMO_GUARDIAN } from './demo-family';

/** Gives the id of a new customer with that much in the bank. */
export async function enrolCustomer(
  services: Services,
  customer: Record<'bankAccountId' | 'fullName' | 'email', string>,
  amountCents: number,
): Promise<string> {
  const { bankAccountId } = customer;
  const theBank = services.serviceOf(bank);
  const { id } = await theBank.receive({
    type: 'customer.enrolled',
    id: `enrol-${bankAccountId}`,
    ...customer,
  });
  await theBank.receive({ type: 'account.moved', id: `pay-${bankAccountId}`, bankAccountId, amountCents });
  return id;
}

export async function enrolDemoGuardian(
  server: DevServer,
  { password, ...customer }: Record<keyof typeof DEMO_GUARDIAN, string>,
  amountCents: number,
): Promise<{ id: string; isNew: boolean }> {
  const { services } = server;
  const { bankAccountId } = customer;
  const known = await services.database.read(Guardians.value('id', { bankAccountId }));
  if (known) return { id: known, isNew: false };

  const id = await enrolCustomer(services, customer, amountCents);
  const session = await services.sessionService.authenticate(
    await server.signIn({ guardianId: id, childId: null }),
  );
  await services.serviceOf(signIn).setPassword(session, password);
  await services.sessionService.signOut(session);
  return { id, isNew: true };
}

export async function joinAsSecond(
  services: Services,
  holder: Caller,
  second: Caller,
  childId: string,
): Promise<void> {
  const invitations = services.serviceOf(guardians);
  const { code } = await invitations.invite(holder, childId, DEMO_SECOND_GUARDIAN.email);
  await invitations.accept(second, { code, nickname: 'Papai' });
}
