import { randomUUID } from 'node:crypto';

import { bankEventInput, formatReais } from '@pataca/domain';
import { Command, InvalidArgumentError } from 'commander';
import type { Sequelize } from 'sequelize';

import { bank } from './features/bank/bank';
import { describeAccounts, eraseAsOperator } from './features/privacy/operator-commands';
import { findDiscrepancies } from './features/reconcile/reconcile';
import { secureAfterRestore, stopPaymentsAfterRestore } from './features/restore/secure-after-restore';
import { readAacClip } from './features/uploads/aac-clip-reader';
import { requireMigrated } from './migrations/migrator';
import { countRunningServers } from './platform/announcements/postgres-announcer';
import { systemClock } from './platform/clock';
import { connectToDatabase } from './platform/database/connect';
import { createLog } from './platform/log';
import { parseInput } from './platform/parse-input';
import { runCommand } from './platform/run-command';
import { openPostgresStorage } from './postgres-storage';
import { createServices, type Services } from './services';
import { databaseSettings, readSettings } from './settings';

/** The mail that a command causes is stored, and a running server sends it. */
const NO_MAILER = {
  send: (): Promise<void> => Promise.reject(new Error('Commands send no mail themselves')),
};

function databaseUrl(): string {
  return readSettings(databaseSettings).DATABASE_URL;
}

// Number() would read "1.000" as one centavo.
function wholeCentavos(typed: string): number {
  if (!/^-?\d+$/.test(typed.trim()))
    throw new InvalidArgumentError('Expected whole centavos, such as 5000 for R$50.00.');
  return Number(typed);
}

async function withServices<Result>(work: (services: Services) => Promise<Result>): Promise<Result> {
  const log = createLog('warn');
  const storage = await openPostgresStorage(databaseUrl(), log);
  const handedIn = { storage, log, clock: systemClock, mailer: NO_MAILER, readClip: readAacClip };
  return work(createServices(handedIn)).finally(() => storage.close());
}

/** For a query that may take longer than a call is given. */
async function withDatabase<Result>(work: (sequelize: Sequelize) => Promise<Result>): Promise<Result> {
  const sequelize = await connectToDatabase(databaseUrl());
  await requireMigrated(sequelize);
  return work(sequelize).finally(() => sequelize.close());
}

async function actAsBank(fields: object): Promise<void> {
  const event = parseInput(bankEventInput, { id: `admin-${randomUUID()}`, ...fields });
  const { fullName, email, balanceCents } = await withServices((services) =>
    services.serviceOf(bank).receive(event),
  );
  console.log(`${fullName} <${email}> has ${formatReais(balanceCents, 'en')}`);
}

async function requireNoServer(): Promise<void> {
  const running = await withDatabase(countRunningServers);
  if (running > 0) throw new Error(`Stop every server first. Still connected to this database: ${running}`);
}

async function stopPayments(): Promise<void> {
  await requireNoServer();
  const children = await withServices(stopPaymentsAfterRestore);
  console.log(`Paused every allowance and ended every bonus. Children: ${children}.`);
}

async function afterRestore(): Promise<void> {
  await requireNoServer();
  const { guardians, children } = await withServices(secureAfterRestore);
  console.log(
    `Ended every sign-in, cleared every password, blocked every card and stopped every allowance and bonus. Guardians: ${guardians}. Children: ${children}.`,
  );
  console.log('Each guardian is told by mail once a server runs.');
}

async function reconcile(): Promise<void> {
  const discrepancies = await withDatabase(findDiscrepancies);
  for (const line of discrepancies) console.log(line);
  if (discrepancies.length > 0) throw new Error(`Discrepancies: ${discrepancies.length}`);
  console.log('Every balance matches its rows, and every transfer has both its sides');
}

const program = new Command('npm run admin --');
program
  .command('enrol')
  .description('enrol a customer of the bank as a guardian')
  .requiredOption('--account <id>', "the bank's id for the account")
  .requiredOption('--name <name>', 'full name')
  .requiredOption('--email <address>', 'where sign-in codes go')
  .action(({ account, name, email }: Record<string, string>) =>
    actAsBank({ type: 'customer.enrolled', bankAccountId: account, fullName: name, email }),
  );
program
  .command('deposit')
  .description("credit a guardian's bank balance, or debit it with a negative amount")
  .requiredOption('--account <id>', "the bank's id for the account")
  .requiredOption('--cents <amount>', 'whole centavos', wholeCentavos)
  .option('--id <id>', 'repeating the command with the same id moves the money once')
  .action(({ account, cents, ...id }: Record<string, unknown>) =>
    actAsBank({ type: 'account.moved', bankAccountId: account, amountCents: cents, ...id }),
  );
program
  .command('accounts')
  .description("list the children's accounts that a customer holds")
  .requiredOption('--account <id>', "the bank's id for the customer's account")
  .action(async ({ account }: { account: string }) =>
    console.log(await withServices((services) => describeAccounts(services, account))),
  );
program
  .command('erase')
  .description("erase a closed account's name, birth date, words, voices and photos, for good")
  .requiredOption('--child <id>', 'as `accounts` lists it')
  .option('--what <what>', '`media` for only the voices and photos, of any account', 'everything')
  .option('--yes', 'without this, only say what would be erased')
  .action(async (options: object) =>
    console.log(await withServices((services) => eraseAsOperator(services, options))),
  );
program.command('reconcile').description('recompute every balance from its rows').action(reconcile);
program
  .command('stop-payments')
  .description('before a server starts on a restored database: pause allowances and end bonuses')
  .action(stopPayments);
program
  .command('after-restore')
  .description(
    'with the servers stopped: end sign-ins, clear passwords, block cards, stop payments and tell guardians',
  )
  .action(afterRestore);

runCommand(async () => {
  await program.parseAsync();
});
