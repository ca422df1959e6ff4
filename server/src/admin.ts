import { randomUUID } from 'node:crypto';

import { bankEventInput, formatReais } from '@pataca/domain';
import { Command, InvalidArgumentError } from 'commander';

import { findDiscrepancies } from './core/ledger/reconcile';
import { bank } from './features/bank/bank';
import { readAacClip } from './features/uploads/aac-clip-reader';
import { requireMigrated } from './migrations/migrator';
import { systemClock } from './platform/clock';
import { connectToDatabase } from './platform/database/connect';
import { createLog } from './platform/log';
import { parseInput } from './platform/parse-input';
import { runCommand } from './platform/run-command';
import { openPostgresStorage } from './postgres-storage';
import { createServices } from './services';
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

async function actAsBank(fields: object): Promise<void> {
  const event = parseInput(bankEventInput, { id: `admin-${randomUUID()}`, ...fields });
  const log = createLog('error');
  const storage = await openPostgresStorage(databaseUrl(), log);
  const services = createServices({
    storage,
    log,
    clock: systemClock,
    mailer: NO_MAILER,
    readClip: readAacClip,
  });
  const { fullName, email, balanceCents } = await services.serviceOf(bank).receive(event);
  await storage.close();
  console.log(`${fullName} <${email}> has ${formatReais(balanceCents, 'en')}`);
}

async function reconcile(): Promise<void> {
  const sequelize = await connectToDatabase(databaseUrl());
  await requireMigrated(sequelize);
  const discrepancies = await findDiscrepancies(sequelize);
  await sequelize.close();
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
program.command('reconcile').description('recompute every balance from its rows').action(reconcile);

runCommand(async () => {
  await program.parseAsync();
});
