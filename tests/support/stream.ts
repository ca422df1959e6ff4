import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Resolves after the server's first message, or its hanging up. */
export async function openStream({ url, token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/stream`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, messages, closed, ofType: (wanted) => messages.filter(({ type }) => type === wanted) };
}
