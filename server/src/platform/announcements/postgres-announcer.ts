import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';
import { QueryTypes, type Sequelize } from 'sequelize';

import { DATABASE_PATIENCE_MS } from '../database/connect';
import { requireWritable } from '../database/writable';

import { ANNOUNCEMENT_CHANNEL, type AnnouncementListener, type Announcer } from './announcer';

const RECONNECT_MS = 250;
const LISTENER_NAME = 'pataca-listener';

/** Each server process keeps one listening connection. */
export async function countRunningServers(sequelize: Sequelize): Promise<number> {
  const sql = 'SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1';
  return (await sequelize.query(sql, { bind: [LISTENER_NAME], type: QueryTypes.SELECT })).length;
}

/** Listens on a connection of its own. Rejects once that is lost or `stopped` fires. */
async function hearUntilLost(
  url: string,
  listener: AnnouncementListener,
  stopped: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: url,
    application_name: LISTENER_NAME,
    connectionTimeoutMillis: DATABASE_PATIENCE_MS,
    query_timeout: DATABASE_PATIENCE_MS,
  });
  const lost = new AbortController();
  client.on('error', (error) => lost.abort(error));
  client.on('notification', ({ payload = '' }) => listener.onAnnouncement(JSON.parse(payload) as object));
  const signal = AbortSignal.any([stopped, lost.signal]);
  try {
    await client.connect();
    await client.query(`LISTEN ${ANNOUNCEMENT_CHANNEL}`);
    // A heartbeat. It finds a connection gone silent, or one to where changes are no longer made.
    for (;;) {
      await requireWritable(client);
      listener.onHearing(true);
      await sleep(DATABASE_PATIENCE_MS, undefined, { signal });
    }
  } finally {
    listener.onHearing(false);
    await client.end();
  }
}

export function postgresAnnouncer(url: string, log: Logger): Announcer {
  async function keepHearing(listener: AnnouncementListener, stopped: AbortSignal): Promise<void> {
    while (!stopped.aborted) {
      await hearUntilLost(url, listener, stopped).catch(async (error: Error) => {
        if (stopped.aborted) return;
        log.warn({ err: error.cause ?? error }, 'Lost the connection that hears changes');
        await sleep(RECONNECT_MS);
      });
    }
  }

  return {
    listen: (listener) =>
      new Promise((resolve) => {
        const stop = new AbortController();
        const finished = keepHearing(
          {
            onAnnouncement: (announcement) => listener.onAnnouncement(announcement),
            onHearing(hearing) {
              listener.onHearing(hearing);
              resolve(() => {
                stop.abort();
                return finished;
              });
            },
          },
          stop.signal,
        );
      }),
  };
}
