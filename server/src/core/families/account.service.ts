import type { Child, Guardian, Language, Me } from '@pataca/domain';

import { found } from '../../platform/refusal';
import { visibleChild, type Caller } from '../sessions/caller';

import type { ChildRecord, ChildRepository } from './child.repository';
import { childView } from './child.view';
import type { GuardianRepository } from './guardian.repository';
import { guardianView } from './guardian.view';

interface Needs {
  guardians: GuardianRepository;
  children: ChildRepository;
}

/** Reads a family's accounts as they stand. */
export class FamilyAccounts {
  constructor(private readonly needs: Needs) {}

  async guardian(id: string): Promise<Guardian> {
    return guardianView(found(await this.needs.guardians.find({ id })));
  }

  async children(caller: Caller): Promise<Child[]> {
    return (await this.needs.children.overviews(caller)).map(childView);
  }

  async child(guardianId: string, childId: string): Promise<Child> {
    const [child] = await this.children({ guardianId, childId });
    return found(child);
  }

  async me({ guardianId, childId }: Caller): Promise<Me> {
    return childId === null
      ? { role: 'guardian', guardian: await this.guardian(guardianId) }
      : { role: 'child', child: await this.child(guardianId, childId) };
  }

  setMailLanguage({ guardianId }: Caller, language: Language): Promise<void> {
    return this.needs.guardians.update(guardianId, { language });
  }

  async requireVisible(caller: Caller, childId: string): Promise<ChildRecord> {
    return visibleChild(caller, await this.needs.children.find(childId));
  }
}
