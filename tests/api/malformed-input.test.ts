import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { newId, read } from '../support/api';
import { serverForFile } from '../support/servers';
import { make, validCalls } from '../support/valid-calls';

const server = serverForFile();

const AWKWARD = [
  ...[
    undefined,
    null,
    '',
    ' ',
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53 - 1,
    2 ** 53,
    1e300,
    [],
    ['a', 'b'],
    {},
    { $ne: null },
    'a\0b',
    '\ud800',
    '%',
    '%ff',
    "' OR 1=1 --",
    '$1',
    '\\',
    'x'.repeat(5000),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '/uploads/../me',
    newId(),
    `/uploads/${newId()}`,
  ],
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
    seed: 7,
    numRuns: 8,
  }),
];

const ISSUERS_LISTS = { 'get /issuer/card-orders': 'cardOrders', 'get /issuer/notices': 'notices' };

/** Sends one form of a call with each awkward value in each place, and then as it is. */
async function mistreat({ guardian, child }, name, call, form) {
  const part = call.query ? 'query' : 'body';
  const partner = server.partners[ISSUERS_LISTS[name] ?? call.who];
  const who = call.who === 'child' ? child : guardian;
  const failures = [];
  let renewed = (await call.renew?.(null, form)) || {};

  async function send(spoil) {
    const fields = form && { ...form, ...('id' in form && { id: newId() }), ...renewed.body };
    const sent = spoil({ id: renewed.id ?? call.id, [part]: fields });
    const reply = await (partner
      ? read(partner(sent.body))
      : make(who.with({ token: renewed.token ?? who.token }), name, sent));
    if (reply.http >= 500) failures.push(sent);
    if (reply.outcome === 'ok') renewed = (await call.renew?.(reply, form)) || {};
    return reply.outcome;
  }

  for (const value of AWKWARD) {
    if (call.id) await send((valid) => ({ ...valid, id: String(value).toWellFormed() }));
    if (call.body) await send((valid) => ({ ...valid, body: value }));
    for (const field of Object.keys(form ?? {}))
      await send((valid) => ({ ...valid, [part]: { ...valid[part], [field]: value } }));
  }
  return { failures, asItIs: await send((valid) => valid) };
}

test('no malformed value in any field of any route gives a 5xx, with no limit in its way', async () => {
  vi.spyOn(server.services.rateLimits, 'spend').mockResolvedValue();
  for (const { method, path } of server.routes) {
    const name = `${method} ${path}`;
    const { calls, ...family } = await validCalls(server);
    const call = calls[name];
    for (const form of [call.query ?? call.body, ...(call.also ?? [])]) {
      // That the call still succeeds shows that no limit or used-up state turned the others away early.
      const asItIs = name === 'post /uploads' ? 'invalid_input' : 'ok';
      expect.soft(await mistreat(family, name, call, form), name).toEqual({ failures: [], asItIs });
    }
  }
}, 300_000);
