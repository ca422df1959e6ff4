import type { Child, Guardian, Identity } from '@pataca/domain';

import type { Clock } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { together, type Operand, type Query } from '../../platform/database/query';
import { found } from '../../platform/refusal';

import { childFor, eachChildOf, type Actor, type Caller } from './access';
import { childView, guardiansPart, type ChildPart } from './child.view';
import { Guardians } from './guardian.model';
import { guardianView } from './guardian.view';

/** Reads a family's accounts as they stand. */
export class FamilyAccounts {
  private readonly childParts = [guardiansPart];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  addToChildView(part: ChildPart): void {
    this.childParts.push(part);
  }

  childView(childId: Operand<string>): Query<Child> {
    return childView(childId, this.childParts, this.clock.now());
  }

  /** Reads something of a child's, and in the same statement checks that the actor may see the child. */
  async readFor<Result>(actor: Actor, childId: Operand<string>, query: Query<Result>): Promise<Result> {
    const { result } = await this.database.read(together({ child: childFor(actor, childId), result: query }));
    return result;
  }

  async guardian(id: string): Promise<Guardian> {
    return guardianView(found(await this.database.read(Guardians.one({ id }))));
  }

  /** Oldest account first. */
  async children(caller: Caller): Promise<Child[]> {
    const children = await this.database.read(eachChildOf(caller, (id) => this.childView(id)));
    const place = ({ createdAt, id }: Child): string => `${createdAt} ${id}`;
    return children.sort((one, other) => (place(one) < place(other) ? -1 : 1));
  }

  child(actor: Actor, childId: string): Promise<Child> {
    return this.readFor(actor, childId, this.childView(childId));
  }

  async me(caller: Caller): Promise<Identity> {
    return caller.childId === null
      ? { role: 'guardian', guardian: await this.guardian(caller.guardianId) }
      : { role: 'child', child: await this.child(caller, caller.childId) };
  }
}
