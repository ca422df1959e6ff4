import type { Logger } from 'pino';

import { FamilyAccounts } from './core/families/account.service';
import { Ledger } from './core/ledger/ledger.service';
import { SessionService } from './core/sessions/session.service';
import { BankService } from './features/bank/bank.service';
import { CardService } from './features/cards/card.service';
import { ChildService } from './features/children/child.service';
import { ExplanationService } from './features/explanations/explanation.service';
import { JustificationWriter } from './features/justifications/justification-writer';
import { PairingService } from './features/pairing/pairing.service';
import { PurchaseService } from './features/purchases/purchase.service';
import { RequestService } from './features/requests/request.service';
import { SignInService } from './features/sign-in/sign-in.service';
import { StatementService } from './features/statement/statement.service';
import { TransferService } from './features/transfers/transfer.service';
import type { ClipReader } from './features/uploads/media';
import { UploadService } from './features/uploads/upload.service';
import { Background } from './platform/background';
import type { Clock } from './platform/clock';
import type { Mailer } from './platform/mail/mailer';
import { RateLimits } from './platform/rate-limits';
import type { Storage } from './storage';

/** What an entry point hands in. */
export interface Surroundings {
  storage: Storage;
  clock: Clock;
  mailer: Mailer;
  readClip: ClipReader;
  log: Logger;
}

interface BankingServices {
  ledger: Ledger;
  accounts: FamilyAccounts;
  sessionService: SessionService;
  bankService: BankService;
}

export interface Services extends BankingServices {
  background: Background;
  signInService: SignInService;
  pairingService: PairingService;
  childService: ChildService;
  transferService: TransferService;
  cardService: CardService;
  purchaseService: PurchaseService;
  statementService: StatementService;
  requestService: RequestService;
  explanationService: ExplanationService;
  uploadService: UploadService;
}

/** The part that needs only a database, which the operator's commands share with the server. */
export function createBankingServices(storage: Storage, clock: Clock): BankingServices {
  const basics = { ...storage, clock };
  const core = {
    ledger: new Ledger(basics),
    accounts: new FamilyAccounts(basics),
    sessionService: new SessionService(basics),
  };
  return { ...core, bankService: new BankService({ ...basics, ...core }) };
}

export function createServices({ storage, ...outside }: Surroundings): Services {
  const banking = createBankingServices(storage, outside.clock);
  const background = new Background(outside.log);
  const needs = {
    ...storage,
    ...outside,
    ...banking,
    background,
    limits: new RateLimits(storage.createLimiter),
    justificationWriter: new JustificationWriter(storage),
  };
  const partsOfAnAccount = {
    pairingService: new PairingService(needs),
    cardService: new CardService(needs),
    requestService: new RequestService(needs),
  };
  return {
    ...banking,
    ...partsOfAnAccount,
    background,
    signInService: new SignInService(needs),
    childService: new ChildService({ ...needs, ...partsOfAnAccount }),
    transferService: new TransferService(needs),
    purchaseService: new PurchaseService(needs),
    statementService: new StatementService(needs),
    explanationService: new ExplanationService(needs),
    uploadService: new UploadService(needs),
  };
}
