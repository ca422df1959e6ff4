import type { Language } from '@pataca/domain';

export interface GuardianRecord {
  id: string;
  bankAccountId: string;
  fullName: string;
  email: string;
  passwordHash: string | null;
  language: Language;
  balanceCents: number;
  revision: number;
  createdAt: Date;
}

type GuardianKey = { id: string } | { email: string } | { bankAccountId: string };

export interface GuardianRepository {
  add(guardian: GuardianRecord): Promise<void>;
  find(key: GuardianKey): Promise<GuardianRecord | null>;
  /** Holds the row until the transaction ends. */
  lock(id: string): Promise<GuardianRecord | null>;
  /** The balance and the revision change only through the ledger. */
  update(
    id: string,
    fields: Partial<Pick<GuardianRecord, 'fullName' | 'email' | 'passwordHash' | 'language'>>,
  ): Promise<void>;
}
