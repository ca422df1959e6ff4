export interface PairingCodeRecord {
  childId: string;
  code: string;
  expiresAt: Date;
  replaced: boolean;
  usedAt: Date | null;
  /** The device that it paired. */
  deviceId: string | null;
}

export interface PairingCodeRepository {
  save(code: PairingCodeRecord): Promise<void>;
  find(key: { code: string } | { childId: string; replaced: false }): Promise<PairingCodeRecord | null>;
}
