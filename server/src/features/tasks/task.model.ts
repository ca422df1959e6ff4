import type { Picture, TaskRepeat } from '@pataca/domain';

import { bigint, choice, date, key, nullable, serial, text, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

export const Tasks = defineModel('tasks', {
  id: key(uuid),
  position: serial,
  childId: uuid,
  title: text,
  picture: nullable(choice<Picture>()),
  rewardCents: bigint,
  repeat: choice<TaskRepeat>(),
  /** Only a `once` task becomes `paid`. */
  status: choice<'open' | 'paid' | 'deleted'>(),
  createdOn: date,
});
