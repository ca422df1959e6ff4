import type { Caller } from './caller';

/** A guardian's sign-in, or with `childId` a child's paired device. */
export interface SessionRecord extends Caller {
  id: string;
  tokenDigest: string;
  /** A further token that was handed out. Its first use ends the other. */
  nextTokenDigest: string | null;
  deviceLabel: string | null;
  pinDigest: string | null;
  wrongPins: number;
  pushToken: string | null;
  createdAt: Date;
  lastUsedAt: Date;
}

export interface SessionRepository {
  add(session: SessionRecord): Promise<void>;
  find(id: string): Promise<SessionRecord | null>;
  findByToken(tokenDigest: string): Promise<SessionRecord | null>;
  /** Oldest first. A guardian's own, without the children's. */
  listOf(owner: Caller): Promise<SessionRecord[]>;
  update(id: string, fields: Partial<SessionRecord>): Promise<void>;
  /** Adds one atomically and gives the new count. */
  countWrongPin(id: string): Promise<number>;
  remove(ids: string[]): Promise<void>;
}
