import type { Logger } from 'pino';

import { Background } from '../platform/background';
import type { Clock } from '../platform/clock';
import type { Commit, Database } from '../platform/database/database';
import { DueWork } from '../platform/due-work';
import { Mails } from '../platform/mail/mail.model';
import type { Mailer } from '../platform/mail/mailer';
import { sendWaitingMail } from '../platform/mail/send-waiting-mail';
import { RateLimits } from '../platform/rate-limits';
import type { Storage } from '../platform/storage';

import type { Route } from './callers/route';
import { CORE_DATA } from './core-data';
import { FamilyAccounts } from './families/account.service';
import type { ChildData } from './families/child-data';
import type { ChildAccount } from './ledger/child-account';
import type { GuardianAccount } from './ledger/guardian-account';
import { Ledger } from './ledger/ledger';
import { SessionService } from './sessions/session.service';

type Step<Account> = (account: Account) => void | Promise<void>;

/** What an entry point hands in. */
export interface Surroundings {
  storage: Storage;
  clock: Clock;
  mailer: Mailer;
  log: Logger;
}

/** What every feature is given. A feature is a function that takes this, adds itself to it and gives its service. */
export interface Core extends Surroundings {
  database: Database;
  ledger: Ledger;
  /** The same ledger on connections that only the card issuer's calls use. */
  issuerLedger: Ledger;
  accounts: FamilyAccounts;
  sessionService: SessionService;
  rateLimits: RateLimits;
  background: Background;
  dueWork: DueWork;
  routes: Route[];
  /** Each runs once a booking of this process is stored, and must be quick. */
  onCommit: ((commit: Commit) => void)[];
  /** Each runs in the booking that closes an account, before its balance goes back to the holder. */
  onClosing: Step<ChildAccount>[];
  /** Each runs in the booking in which a guardian leaves a child or is removed, and ends what was theirs. */
  onLeaving: ((account: ChildAccount, guardianId: string) => void | Promise<void>)[];
  /** Every table that holds something about a child, for the holder's copy and for erasing everything. */
  childData: ChildData[];
  /** Each runs for every account after a backup is restored, and stops whatever may have been stopped since. */
  onRestore: { guardian: Step<GuardianAccount>[]; child: Step<ChildAccount>[] };
  /** Wires the feature, unless that is done, and gives its service. */
  serviceOf<Service>(feature: (core: this) => Service): Service;
}

export function createCore({ storage, clock, mailer, log }: Surroundings): Core {
  const { database } = storage;
  const background = new Background(log);
  const dueWork = new DueWork(clock, background);
  const sendMailNow = dueWork.add(sendWaitingMail({ database, mailer, clock, log }));
  const onCommit: Core['onCommit'] = [
    ({ writes }): void => {
      if (writes.some(({ table }) => table === Mails)) sendMailNow();
    },
  ];
  const ledger = new Ledger(database, clock, onCommit);
  const sessionService = new SessionService({ database, ledger, clock });
  dueWork.add({ name: 'sweep sign-ins', every: { hours: 1 }, run: (now) => sessionService.sweepLapsed(now) });
  const services = new Map<unknown, unknown>();

  return {
    storage,
    clock,
    mailer,
    log,
    database,
    ledger,
    issuerLedger: new Ledger(storage.issuerDatabase, clock, onCommit),
    accounts: new FamilyAccounts(database, clock),
    sessionService,
    rateLimits: new RateLimits(storage.createLimiter),
    background,
    dueWork,
    routes: [],
    onCommit,
    onClosing: [],
    onLeaving: [],
    childData: [...CORE_DATA],
    onRestore: { guardian: [], child: [] },
    serviceOf<Service>(feature: (core: Core) => Service): Service {
      if (!services.has(feature)) services.set(feature, feature(this));
      return services.get(feature) as Service;
    },
  };
}
