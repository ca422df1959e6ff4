import type { CardState } from '@pataca/domain';

import { choice, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';
import type { Query } from '../../platform/database/query';

export const Cards = defineModel('cards', {
  id: key(uuid),
  childId: uuid,
  state: choice<CardState>(),
  last4: nullable(text),
  nameOnCard: text,
  changedBy: nullable(uuid),
  createdAt: instant,
  updatedAt: instant,
});
export type CardRecord = RowOf<typeof Cards>;

export function childOfCard(id: string): Query<string | null> {
  return Cards.value('childId', { id });
}
