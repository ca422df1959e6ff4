export interface SignInCodeRecord {
  guardianId: string;
  codeDigest: string;
  wrongTries: number;
  expiresAt: Date;
}

export interface SignInCodeRepository {
  /** Replaces the guardian's code. */
  save(code: SignInCodeRecord): Promise<void>;
  find(guardianId: string): Promise<SignInCodeRecord | null>;
  remove(guardianId: string): Promise<void>;
}
