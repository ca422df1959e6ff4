import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { signatureHeaders } from '../../../dev/server/partners';
import { newId } from '../../support/api';

/** Few calls meet a fault, so some replies are also thrown away, as a bad network would. */
const ONE_REPLY_LOST_IN = 7;
const TRY_AGAIN = ['rate_limited', 'unavailable'];

/** With fetch, making a call would take about as much CPU as answering it. */
async function sendOnce(url, method, headers, body) {
  const reply = await new Promise((resolve, reject) =>
    request(url, { method, headers }, resolve).on('error', reject).end(body),
  ).then(json);
  return { ...reply, url, outcome: reply.error?.code ?? 'ok' };
}

/** Calls that retry as a phone or a partner does: the same call, on whichever server answers. */
export function retryingCalls(cluster) {
  let turn = 0;

  async function untilAnswered(method, path, headers, body) {
    for (let attempt = 0; attempt < 2000; attempt++) {
      const { url, logLines } = cluster.at(turn++);
      const isLost = turn % ONE_REPLY_LOST_IN === 0;
      const reply = await sendOnce(url + path, method, headers, body).catch(() => null);
      if (reply?.outcome === 'internal')
        throw new Error(`The server answered 500:\n${logLines.slice(-10).join('\n')}`);
      if (!reply || TRY_AGAIN.includes(reply.outcome)) await sleep(15);
      else if (!isLost) return reply;
    }
    throw new Error('No server answered');
  }

  function deliver(path, secret, event) {
    const body = JSON.stringify({ id: newId(), ...event });
    return untilAnswered('POST', path, signatureHeaders(secret, body), body);
  }

  return {
    bank: (event) => deliver('/bank/events', cluster.settings.BANK_SECRET, event),
    issuer: (event) => deliver('/issuer/events', cluster.settings.ISSUER_SECRET, event),
    /** The same guardian or child, whose writes retry. */
    retrying(person) {
      const headers = { authorization: `Bearer ${person.token}`, 'x-confirmation': person.pinHash ?? '' };
      const send = (method) => (path, body) => untilAnswered(method, path, headers, JSON.stringify(body));
      return {
        ...person,
        post: send('POST'),
        put: send('PUT'),
        patch: send('PATCH'),
        delete: send('DELETE'),
      };
    },
  };
}

/** For a call that nothing should refuse. */
export async function accepted(pending) {
  const reply = await pending;
  if (reply.outcome !== 'ok') throw new Error(`${reply.url}: ${JSON.stringify(reply.error)}`);
  return reply;
}
