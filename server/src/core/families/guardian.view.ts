import type { Guardian } from '@pataca/domain';

import type { GuardianRecord } from './guardian.model';

export function guardianView({ id, fullName, email, balanceCents, revision }: GuardianRecord): Guardian {
  return { id, fullName, email, balanceCents, revision };
}
