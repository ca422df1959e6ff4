import { erasureInput, formatReais, idField } from '@pataca/domain';
import { z } from 'zod';

import type { Core } from '../../core/core';
import { Children, type ChildRecord } from '../../core/families/child.model';
import { Guardians } from '../../core/families/guardian.model';
import { parseInput } from '../../platform/parse-input';

import { erase } from './erase';

const eraseOptions = erasureInput.extend({ child: idField, yes: z.boolean().optional() });

function lineOf({ id, firstName, status, erasedAt, balanceCents }: ChildRecord): string {
  return `${id} ${erasedAt ? 'erased' : status} ${formatReais(balanceCents, 'en')} ${firstName}`.trim();
}

export async function describeAccounts({ database }: Core, bankAccountId: string): Promise<string> {
  const customer = await database.read(
    Guardians.one(
      { bankAccountId },
      { with: ({ id }) => ({ held: Children.all({ holderId: id }, { orderBy: 'createdAt' }) }) },
    ),
  );
  if (!customer) throw new Error(`No customer is enrolled with the bank account ${bankAccountId}`);
  return customer.held.map(lineOf).join('\n') || `${customer.fullName} holds no child's account`;
}

export async function eraseAsOperator(core: Core, options: object): Promise<string> {
  const { child: id, what, yes } = parseInput(eraseOptions, options);
  const child = await core.database.read(Children.one({ id }));
  if (!child) throw new Error(`No child's account has the id ${id}`);
  if (!yes) throw new Error(`${lineOf(child)}\nErasing it cannot be undone. Add --yes to go ahead.`);
  await erase(core, 'system', id, what);
  return what === 'media'
    ? `Erased the voices and photos of ${id}.`
    : `Erased ${id}. Its amounts, times and merchants stay.`;
}
