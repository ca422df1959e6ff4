import { instant, key, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

/** It tells a guardian who repeats their leaving from a stranger. */
export const FormerGuardians = defineModel('former_guardians', {
  childId: key(uuid),
  guardianId: key(uuid),
  leftAt: instant,
});
