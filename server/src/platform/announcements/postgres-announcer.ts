import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';

import { DATABASE_PATIENCE_MS } from '../database/connect';
import { selectAll } from '../database/select';

import type { Announcement, AnnouncementListener, Announcer } from './announcer';

const CHANNEL = 'pataca';
const RECONNECT_MS = 250;

/** `parameter` stands for a JSON array of announcements. */
export function announceSql(parameter: string): string {
  return `SELECT pg_notify('${CHANNEL}', value) FROM json_array_elements_text(${parameter})`;
}

/** Listens on a connection of its own. Rejects once that is lost or `stopped` fires. */
async function hearUntilLost(
  url: string,
  listener: AnnouncementListener,
  stopped: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: url,
    application_name: 'pataca-listener',
    connectionTimeoutMillis: DATABASE_PATIENCE_MS,
    query_timeout: DATABASE_PATIENCE_MS,
  });
  const lost = new AbortController();
  client.on('error', (error) => lost.abort(error));
  client.on('notification', ({ payload = '' }) =>
    listener.onAnnouncement(JSON.parse(payload) as Announcement),
  );
  const signal = AbortSignal.any([stopped, lost.signal]);
  try {
    await client.connect();
    // Repeating the command is also the heartbeat that finds a connection gone silent.
    for (;;) {
      await client.query(`LISTEN ${CHANNEL}`);
      listener.onHearing(true);
      await sleep(DATABASE_PATIENCE_MS, undefined, { signal });
    }
  } finally {
    listener.onHearing(false);
    await client.end();
  }
}

export function postgresAnnouncer(sequelize: Sequelize, url: string, log: Logger): Announcer {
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
    async announce(announcements) {
      await selectAll(sequelize, announceSql('$1'), [JSON.stringify(announcements)]);
    },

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
