import type { Writes } from '../../platform/database/writes';
import { digestOf } from '../../platform/digest';
import { Refusal } from '../../platform/refusal';

import { Outcomes, PLACEHOLDER, type OutcomeRecord } from './outcome.model';

// Stored fingerprints must still match after a release reorders fields or adds an optional one.
function canonical(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(canonical);
  if (value?.constructor !== Object) return value;
  const fields = value as Record<string, unknown>;
  const given: Record<string, unknown> = {};
  for (const name of Object.keys(fields).sort())
    if (fields[name] !== null) given[name] = canonical(fields[name]);
  return given;
}

export function fingerprintOf(call: object): string {
  return digestOf(JSON.stringify(canonical(call)));
}

/** Makes a call safe to repeat. */
export class Outcome {
  readonly hasPlaceholder: boolean;
  private readonly fingerprint: string;

  constructor(
    private readonly writes: Writes & { calledAbout: string | null },
    private readonly scope: string,
    private readonly call: { id: string },
    private readonly stored: OutcomeRecord | null,
    asFormerlyRead?: object,
  ) {
    this.fingerprint = fingerprintOf(call);
    this.hasPlaceholder = stored?.fingerprint === PLACEHOLDER;
    const matching = [this.fingerprint, PLACEHOLDER, asFormerlyRead && fingerprintOf(asFormerlyRead)];
    if (stored && !matching.includes(stored.fingerprint)) throw new Refusal('id_reused');
  }

  get isRepeat(): boolean {
    return this.stored !== null && !this.hasPlaceholder;
  }

  /** The result is kept for good, as JSON, so put nothing in it that a person wrote. */
  store(result: unknown = null): void {
    const { writes, scope, call, fingerprint } = this;
    const row = { scope, id: call.id, fingerprint, result, childId: writes.calledAbout };
    if (this.hasPlaceholder) writes.save(Outcomes, row);
    else writes.insert(Outcomes, row);
  }

  /** Does the work the first time that the id comes, and gives its result to every repeat. */
  async once<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    if (this.isRepeat) return this.stored?.result as Result;
    const result = await work();
    this.store(result);
    return result;
  }
}
