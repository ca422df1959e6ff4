import { instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

/** Who looks after whom. The holder has a row too. */
export const Guardianships = defineModel('guardianships', {
  childId: key(uuid),
  guardianId: key(uuid),
  /** What the child calls this guardian. Null stands for their first name. */
  nickname: nullable(text),
  createdAt: instant,
});
