import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

/**
 * Stands between the app and the server. `relay.meddle(call, forward)` gives the reply to pass on,
 * or nothing to drop the connection.
 */
export async function startRelay(target) {
  const relay = { mend: () => (relay.meddle = (_call, forward) => forward()) };
  relay.mend();
  const server = createServer(async (request, response) => {
    const { method, url } = request;
    const { 'transfer-encoding': _chunked, connection: _connection, ...headers } = request.headers;
    const body = await buffer(request);
    const forward = async () => {
      const reply = await fetch(target + url, { method, headers, body: body.length > 0 ? body : undefined });
      return {
        status: reply.status,
        type: reply.headers.get('content-type') ?? 'application/json',
        headers: Object.fromEntries([...reply.headers].filter(([name]) => name === 'retry-after')),
        body: Buffer.from(await reply.arrayBuffer()),
      };
    };
    const meddled = Promise.resolve(relay.meddle(`${method} ${url.split('?')[0]}`, forward));
    // A call that outlives its test may find the server stopped.
    const reply = await meddled.catch((error) => (server.listening ? Promise.reject(error) : null));
    if (reply)
      response.writeHead(reply.status, { 'content-type': reply.type, ...reply.headers }).end(reply.body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}` });
}

export const refusal = (status, code, { fields, headers } = {}) => ({
  status,
  type: 'application/json',
  headers,
  body: JSON.stringify({ error: { code, message: '', fields } }),
});

export const dropping = (lost) => (call, forward) => (call === lost ? null : forward());
export const losingReplyTo = (lost) => (call, forward) =>
  forward().then((reply) => (call === lost ? null : reply));
