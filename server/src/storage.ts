import type { ChildRepository } from './core/families/child.repository';
import type { GuardianRepository } from './core/families/guardian.repository';
import type { LedgerRepository } from './core/ledger/ledger.repository';
import type { SessionRepository } from './core/sessions/session.repository';
import type { CardRepository } from './features/cards/card.repository';
import type { JustificationRepository } from './features/justifications/justification.repository';
import type { PairingCodeRepository } from './features/pairing/pairing-code.repository';
import type { PurchaseRepository } from './features/purchases/purchase.repository';
import type { RequestRepository } from './features/requests/request.repository';
import type { SignInCodeRepository } from './features/sign-in/sign-in-code.repository';
import type { StatementRepository } from './features/statement/statement.repository';
import type { TransferRepository } from './features/transfers/transfer.repository';
import type { UploadRepository } from './features/uploads/upload.repository';
import type { Announcer } from './platform/announcements/announcer';
import type { Transactions } from './platform/database/transactions';
import type { LimiterFactory } from './platform/rate-limits';

/** Everything that the services keep. It only stores and fetches, and holds no rule. */
export interface Storage {
  transactions: Transactions;
  announcer: Announcer;
  createLimiter: LimiterFactory;
  guardians: GuardianRepository;
  children: ChildRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  pairingCodes: PairingCodeRepository;
  ledgerRows: LedgerRepository;
  transfers: TransferRepository;
  cards: CardRepository;
  purchases: PurchaseRepository;
  statement: StatementRepository;
  requests: RequestRepository;
  justifications: JustificationRepository;
  uploads: UploadRepository;
  close(): Promise<void>;
}
