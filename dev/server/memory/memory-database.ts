import { AsyncLocalStorage } from 'node:async_hooks';

import type { CardRecord, ChildRecord } from '@pataca/server/core/families/child.repository';
import type { GuardianRecord } from '@pataca/server/core/families/guardian.repository';
import type {
  EntryRecord,
  OutcomeRecord,
  PurchaseRecord,
  TransferRecord,
} from '@pataca/server/core/ledger/ledger.repository';
import type { SessionRecord } from '@pataca/server/core/sessions/session.repository';
import type { JustificationRecord } from '@pataca/server/features/justifications/justification.repository';
import type { PairingCodeRecord } from '@pataca/server/features/pairing/pairing-code.repository';
import type { RequestRecord } from '@pataca/server/features/requests/request.repository';
import type { SignInCodeRecord } from '@pataca/server/features/sign-in/sign-in-code.repository';
import type { UploadRecord } from '@pataca/server/features/uploads/upload.repository';
import type {
  Announcement,
  AnnouncementListener,
  Announcer,
} from '@pataca/server/platform/announcements/announcer';
import type { Transactions } from '@pataca/server/platform/database/transactions';
import pLimit from 'p-limit';

interface Journal {
  undo: (() => void)[];
  announcements: Announcement[];
}

const currentJournal = new AsyncLocalStorage<Journal>();

class Table<Row extends object> {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly keyOf: (row: Row) => string) {}

  get(key: string | null | undefined): Row | null {
    return this.rows.get(key ?? '') ?? null;
  }

  /** In the order they were first stored. */
  where(fields: Partial<Row>): Row[] {
    const wanted = Object.entries(fields) as [keyof Row, unknown][];
    return [...this.rows.values()].filter((row) => wanted.every(([field, value]) => row[field] === value));
  }

  put(row: Row): void {
    this.write(this.keyOf(row), row);
  }

  patch(key: string, fields: Partial<Row>): void {
    const row = this.get(key);
    if (row) this.put({ ...row, ...fields });
  }

  delete(key: string): void {
    this.write(key, null);
  }

  private write(key: string, row: Row | null): void {
    const set = (value: Row | null): unknown => (value ? this.rows.set(key, value) : this.rows.delete(key));
    const before = this.get(key);
    currentJournal.getStore()?.undo.push(() => set(before));
    set(row);
  }
}

const byId = ({ id }: { id: string }): string => id;

/** Transactions run one at a time, which stands in for every row lock. */
export class MemoryDatabase implements Transactions, Announcer {
  readonly guardians = new Table<GuardianRecord>(byId);
  readonly children = new Table<ChildRecord>(byId);
  readonly sessions = new Table<SessionRecord>(byId);
  readonly cards = new Table<CardRecord>(byId);
  readonly entries = new Table<EntryRecord>(byId);
  readonly transfers = new Table<TransferRecord>(byId);
  readonly purchases = new Table<PurchaseRecord>(byId);
  readonly requests = new Table<RequestRecord>(byId);
  readonly uploads = new Table<UploadRecord>(byId);
  readonly signInCodes = new Table<SignInCodeRecord>(({ guardianId }) => guardianId);
  readonly pairingCodes = new Table<PairingCodeRecord>(({ code }) => code);
  readonly outcomes = new Table<OutcomeRecord>(({ scope, id }) => `${scope} ${id}`);
  readonly justifications = new Table<JustificationRecord>(
    ({ targetType, targetId }) => `${targetType} ${targetId}`,
  );

  private readonly inTurn = pLimit(1);
  private readonly listeners = new Set<AnnouncementListener>();

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      const journal: Journal = { undo: [], announcements: [] };
      const result = await currentJournal.run(journal, work).catch((error: unknown) => {
        journal.undo.reverse().forEach((undo) => undo());
        throw error;
      });
      for (const announcement of journal.announcements)
        this.listeners.forEach((listener) => listener.onAnnouncement(announcement));
      return result;
    });
  }

  async ping(): Promise<void> {}

  async announce(announcements: Announcement[]): Promise<void> {
    currentJournal.getStore()?.announcements.push(...announcements);
  }

  async listen(listener: AnnouncementListener): Promise<() => Promise<void>> {
    this.listeners.add(listener);
    listener.onHearing(true);
    return async () => void this.listeners.delete(listener);
  }
}
