import { readAacClip } from './features/uploads/aac-clip-reader';
import { systemClock } from './platform/clock';
import { createLog } from './platform/log';
import { smtpMailer } from './platform/mail/smtp-mailer';
import { runCommand } from './platform/run-command';
import { openPostgresStorage } from './postgres-storage';
import { readSettings, serverSettings } from './settings';
import { startServer } from './start-server';

const STOP_DEADLINE_MS = 8_000;

runCommand(async () => {
  const settings = readSettings(serverSettings);
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer({
    storage: await openPostgresStorage(settings.DATABASE_URL, log),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: systemClock,
    readClip: readAacClip,
    log,
    secrets: { bank: settings.BANK_SECRET, issuer: settings.ISSUER_SECRET },
    publicUrl: settings.PUBLIC_URL,
    bankContact: settings.BANK_CONTACT,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUST_PROXY,
  });
  const toldToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  log.info({ host: settings.HOST, port: server.port }, 'Listening');

  await toldToStop;
  setTimeout(() => {
    log.warn('Stopped without waiting for the last connections');
    process.exit(0);
  }, STOP_DEADLINE_MS).unref();
  await server.stop();
  log.info('Stopped');
});
