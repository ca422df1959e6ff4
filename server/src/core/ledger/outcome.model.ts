import { choice, json, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

/** What each id came to. `scope` is the kind of call, such as `transfer`. */
export const Outcomes = defineModel('outcomes', {
  scope: key(choice<string>()),
  id: key(text),
  fingerprint: text,
  /** Whom a family's call was about, so that erasing their data can find it. */
  childId: nullable(uuid),
  result: nullable(json<unknown>()),
});
export type OutcomeRecord = RowOf<typeof Outcomes>;

/** The fingerprint of a row that keeps an id's place. The call that comes with that id is told so, and replaces it. */
export const PLACEHOLDER = 'placeholder';
/** The fingerprint of an id that no call may use. */
export const MATCHES_NO_CALL = 'reserved';

/** The key of the row that retires an id whose call has not arrived. It stops only that caller's own call. */
export function cancellationOf(
  kind: 'transfer' | 'request',
  id: string,
  callerId: string,
): Pick<OutcomeRecord, 'scope' | 'id'> {
  return { scope: `cancelled ${kind}`, id: `${callerId} ${id}` };
}
