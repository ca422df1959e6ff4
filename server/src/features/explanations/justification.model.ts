import type { JustificationInput, Picture } from '@pataca/domain';

import { boolean, choice, double, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

/** What a child said about an entry or a request. The API's name for an explanation is a justification. */
export const Justifications = defineModel('justifications', {
  targetId: key(uuid),
  targetType: key(choice<JustificationInput['targetType']>()),
  childId: uuid,
  text: nullable(text),
  picture: nullable(choice<Picture>()),
  audioId: nullable(uuid),
  audioSeconds: nullable(double),
  photoId: nullable(uuid),
  erased: boolean,
  updatedAt: instant,
});
export type JustificationRecord = RowOf<typeof Justifications>;
export type Target = Pick<JustificationRecord, 'targetType' | 'targetId'>;

export const NO_MEDIA = { audioId: null, audioSeconds: null, photoId: null, erased: true };
