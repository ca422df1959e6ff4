import type { MoneyRequest, RequestsQuery } from '@pataca/domain';

import type { Caller } from '../../core/sessions/caller';
import type { JustificationRecord } from '../justifications/justification.repository';

export interface NewRequestRecord extends Omit<MoneyRequest, 'createdAt' | 'decidedAt' | 'justification'> {
  createdAt: Date;
  decidedAt: Date | null;
}

export interface RequestRecord extends NewRequestRecord {
  /** Rises with each request stored, and is what pages go by. */
  position: number;
}

export interface FullRequest extends RequestRecord {
  justification: JustificationRecord | null;
}

export interface RequestRepository {
  add(request: NewRequestRecord): Promise<void>;
  find(id: string): Promise<FullRequest | null>;
  /** Of the children that `viewer` may see, newest first. */
  list(viewer: Caller, page: Omit<RequestsQuery, 'childId'>): Promise<FullRequest[]>;
  update(id: string, fields: Partial<NewRequestRecord>): Promise<void>;
}
