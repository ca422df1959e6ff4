import { randomUUID } from 'node:crypto';

import type { PartnerSecrets } from '@pataca/server/core/callers/guards';
import type { Caller } from '@pataca/server/core/families/access';
import { openSession } from '@pataca/server/core/sessions/session-changes';
import { createLog } from '@pataca/server/platform/log';
import { smtpMailer } from '@pataca/server/platform/mail/smtp-mailer';
import { openPostgresStorage } from '@pataca/server/postgres-storage';
import { startServer, type RunningServer } from '@pataca/server/start-server';
import cors from 'cors';
import express, { json, Router, type Response as Reply } from 'express';

import { readAacOrOpusClip } from './browser-clip-reader';
import { startInbox, type Inbox } from './inbox';
import { openMemoryStorage } from './memory/memory-storage';
import { newPartnerSecrets, simulatePartners, type Partners } from './partners';
import { SettableClock } from './settable-clock';

export interface DevServer extends RunningServer {
  url: string;
  secrets: PartnerSecrets;
  partners: Partners;
  inbox: Inbox;
  clock: SettableClock;
  /** Mounted at `/dev`. */
  devRoutes: Router;
  /** Gives a token with no code or password. */
  signIn(owner: Caller, pinHash?: string, deviceLabel?: string): Promise<string>;
}

const ISSUER_EVENTS = {
  '/card-auth': 'purchase.requested',
  '/card-reversal': 'purchase.reversed',
  '/card-clearing': 'purchase.cleared',
  '/card-credit': 'card.credited',
  '/dispute-decision': 'dispute.decided',
};

async function relay(send: Partners['issuer'], type: string, fields: object, reply: Reply): Promise<void> {
  const event = { id: randomUUID(), ...fields, type };
  const answer = await send(event);
  reply.status(answer.status).json({ id: event.id, ...((await answer.json()) as object) });
}

/** The production server with stand-ins handed in. With no `databaseUrl` it keeps everything in memory. */
export async function startDevServer({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  now,
}: {
  databaseUrl?: string;
  host?: string;
  port?: number;
  now?: Date;
}): Promise<DevServer> {
  const log = createLog('error');
  const inbox = await startInbox();
  const clock = new SettableClock();
  if (now) clock.set(now);
  const secrets = newPartnerSecrets();
  const devRoutes = Router().use(json());
  const server = await startServer({
    storage: databaseUrl ? await openPostgresStorage(databaseUrl, log) : openMemoryStorage(),
    mailer: smtpMailer(inbox.url, 'Pataca <no-reply@example.com>'),
    readClip: readAacOrOpusClip,
    clock,
    log,
    secrets,
    host,
    port,
    trustedProxies: 0,
    bankContact: '0800 000 0000 · ajuda@example.com',
    // In a browser the app comes from another port, so it needs CORS, which phones don't.
    wrap: (api) =>
      express()
        .use(
          cors({
            origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
            maxAge: 600,
            exposedHeaders: 'Retry-After',
          }),
        )
        .use('/dev', devRoutes)
        .use(api),
  });

  const url = `http://127.0.0.1:${server.port}`;
  const partners = simulatePartners(url, secrets);
  for (const [path, type] of Object.entries(ISSUER_EVENTS))
    devRoutes.post(path, ({ body }, reply) => relay(partners.issuer, type, body as object, reply));
  devRoutes.post('/deposit', ({ body }, reply) =>
    relay(partners.bank, 'account.moved', body as object, reply),
  );

  return {
    ...server,
    url,
    secrets,
    partners,
    inbox,
    clock,
    devRoutes,
    signIn: (owner, pinHash, deviceLabel) =>
      server.services.ledger.book(
        () => ({}),
        (_found, booking) => openSession(booking, owner, { pinHash, deviceLabel }).token,
      ),
    stop: () => server.stop().then(() => inbox.stop()),
  };
}
