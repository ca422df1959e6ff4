import { randomUUID } from 'node:crypto';

import type { Clock } from '../../platform/clock';
import type { Commit, Connection, Revision } from '../../platform/database/database';
import type { Operand, Query } from '../../platform/database/query';
import { Writes } from '../../platform/database/writes';
import { found } from '../../platform/refusal';
import { childFor, type Actor, type Right } from '../families/access';
import { Children, type ChildRecord } from '../families/child.model';
import { Guardians, type GuardianRecord } from '../families/guardian.model';

import type { Announcement } from './announcement';
import { ChildAccount } from './child-account';
import { GuardianAccount } from './guardian-account';
import { Outcome } from './outcome';
import { MATCHES_NO_CALL, Outcomes } from './outcome.model';

type GuardianKey = { id: Operand<string> } | { email: string } | { bankAccountId: string };

/**
 * One try at a change: the accounts that it read, and what it wants written. Its reads do not see its own writes.
 *
 * Every row that belongs to a guardian or a child is guarded by that account's revision. So read the account
 * before such a row or together with it, and write such a row only in a booking that has read the account.
 */
export class Booking extends Writes {
  /** The ids that the call is about. Calls that share one take turns. */
  readonly subjects = new Set<string>();
  /** The child that a guardian's or a child's call is about. */
  calledAbout: string | null = null;
  private readonly children = new Map<string, ChildAccount>();
  private readonly guardians = new Map<string, GuardianAccount>();
  private readonly restsOn: Revision[] = [];
  private readonly announcements: Announcement[] = [];
  private reads = 0;
  private instant: Date | undefined;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
  ) {
    super();
  }

  get now(): Date {
    return (this.instant ??= this.clock.now());
  }

  read<Result>(query: Query<Result>): Promise<Result> {
    this.reads += 1;
    return this.connection.read(query);
  }

  /** Refuses an actor who lacks the right. */
  child(actor: Actor, id: Operand<string>, right?: Right): Query<ChildAccount> {
    this.addSubject(id);
    return childFor(actor, id, right).map((row) => {
      if (actor !== 'system') this.calledAbout = row.id;
      const known = this.children.get(row.id);
      if (known) return known;
      this.restsOn.push({ table: Children, id: row.id, revision: row.revision });
      const signerId = actor !== 'system' && actor.childId === null ? actor.guardianId : null;
      return this.keepChild(row, row.guardianIds, signerId);
    });
  }

  guardian(id: Operand<string>): Query<GuardianAccount> {
    return this.guardianIfAny({ id }).map(found);
  }

  guardianIfAny(key: GuardianKey): Query<GuardianAccount | null> {
    Object.values(key).forEach((value) => this.addSubject(value));
    return Guardians.one(key).map((row) => {
      const known = row && this.guardians.get(row.id);
      if (!row || known) return known ?? null;
      this.restsOn.push({ table: Guardians, id: row.id, revision: row.revision });
      return this.keepGuardian(row);
    });
  }

  /** `call` is all that a repeat must carry unchanged. Give `asFormerlyRead` if an earlier release read it otherwise. */
  outcome<Call extends { id: string }>(scope: string, call: Call, asFormerlyRead?: Call): Query<Outcome> {
    return Outcomes.one({ scope, id: call.id }).map(
      (stored) => new Outcome(this, scope, call, stored, asFormerlyRead),
    );
  }

  addChild(child: ChildRecord): ChildAccount {
    this.insert(Children, child);
    this.calledAbout = child.id;
    return this.keepChild(child, [child.holderId], child.holderId);
  }

  addGuardian(guardian: GuardianRecord): GuardianAccount {
    this.insert(Guardians, guardian);
    const account = this.keepGuardian(guardian);
    account.change();
    return account;
  }

  /** Takes an id, by default a new one, so that no caller can then use it. */
  reserveId(scope: string, id: string = randomUUID()): string {
    this.insert(Outcomes, { scope, id, fingerprint: MATCHES_NO_CALL, result: null, childId: null });
    return id;
  }

  announce(announcement: Announcement): void {
    this.announcements.push(announcement);
  }

  /** Raises and announces the revision of every account that was read, so that no caller can forget to. */
  toCommit(): Commit | null {
    const accounts = [...this.children.values(), ...this.guardians.values()];
    if (this.writes.length === 0 && !accounts.some(({ isChanged }) => isChanged)) return this.toCheck();
    for (const account of accounts) account.writeToBooking();
    return { restsOn: this.restsOn, writes: this.writes, announcements: this.announcements };
  }

  /** Stores nothing, but shows that several reads saw one state. A single read needs no such check. */
  toCheck(): Commit | null {
    return this.reads > 1 ? { restsOn: this.restsOn, writes: [], announcements: [] } : null;
  }

  private keepChild(child: ChildRecord, guardianIds: string[], signerId: string | null): ChildAccount {
    const account = new ChildAccount(this, child, guardianIds, signerId);
    this.children.set(child.id, account);
    return account;
  }

  private keepGuardian(guardian: GuardianRecord): GuardianAccount {
    const account = new GuardianAccount(this, guardian);
    this.guardians.set(guardian.id, account);
    return account;
  }

  /** An account that is found through something else, such as a card, goes by that thing's id. */
  private addSubject(id: Operand<string>): void {
    if (typeof id === 'string') this.subjects.add(id);
    else if (id.plan.kind === 'value')
      for (const { column, operand } of id.plan.source.conditions)
        if (column === 'id' && operand.kind === 'constant') this.subjects.add(String(operand.value));
  }
}
