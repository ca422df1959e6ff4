import { once } from 'node:events';
import { setImmediate as breathe } from 'node:timers/promises';

import { StreamSocket } from '@pataca/server/features/stream/stream-socket';
import { expect, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';

test('a socket that stops reading is dropped before 300 KB wait for it', async ({ onTestFinished }) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const phone = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  onTestFinished(() => {
    phone.terminate();
    server.close();
  });
  const [[accepted]] = await Promise.all([once(server, 'connection'), once(phone, 'open')]);
  phone.pause();

  const socket = new StreamSocket(accepted);
  let mostWaiting = 0;
  for (let sent = 0; socket.open && sent < 5000; sent++) {
    socket.send({ type: 'ping', padding: 'x'.repeat(10_000) });
    mostWaiting = Math.max(mostWaiting, accepted.bufferedAmount);
    await breathe();
  }
  expect(socket.open).toBe(false);
  expect(mostWaiting).toBeLessThan(300_000);
});
