export interface PairingCodeRecord {
  childId: string;
  code: string;
  expiresAt: Date;
  usedAt: Date | null;
}

export interface PairingCodeRepository {
  /** Replaces the child's code. */
  save(code: PairingCodeRecord): Promise<void>;
  find(key: { code: string } | { childId: string }): Promise<PairingCodeRecord | null>;
}
