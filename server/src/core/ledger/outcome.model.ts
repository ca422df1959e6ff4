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

/** Fingerprints for an outcome that is stored before its call comes: every call gets the result, or none may use the id. */
export const MATCHES_ANY_CALL = 'any';
export const MATCHES_NO_CALL = 'reserved';
