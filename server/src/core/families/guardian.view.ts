import type { Guardian } from '@pataca/domain';

import type { GuardianRecord } from './guardian.model';

export function guardianView(guardian: GuardianRecord): Guardian {
  const { id, fullName, email, balanceCents, revision, lastSignInAt } = guardian;
  return { id, fullName, email, balanceCents, revision, lastSignInAt: lastSignInAt?.toISOString() ?? null };
}
