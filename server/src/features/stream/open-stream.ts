import type { Server } from 'node:http';

import { STREAM_CLOSE, STREAM_PING_MS } from '@pataca/domain';
import { WebSocketServer } from 'ws';

import type { Announcer } from '../../platform/announcements/announcer';
import { MAX_BODY_BYTES } from '../../platform/http/read-body';

import { StreamDoor } from './stream-door';
import type { StreamHub } from './stream-hub';
import { StreamSocket } from './stream-socket';

/** Serves `/stream`, and gives the function that closes it. */
export async function openStream(
  server: Server,
  hub: StreamHub,
  announcer: Announcer,
): Promise<() => Promise<void>> {
  const stopListening = await announcer.listen(hub);
  const sockets = new WebSocketServer({ noServer: true, path: '/stream', maxPayload: MAX_BODY_BYTES });
  const door = new StreamDoor(hub);
  server.on('upgrade', (request, connection, head) =>
    sockets.handleUpgrade(request, connection, head, (socket) => void door.receive(new StreamSocket(socket))),
  );
  const pings = setInterval(() => hub.ping(), STREAM_PING_MS);

  return async () => {
    clearInterval(pings);
    sockets.close();
    sockets.clients.forEach((socket) => socket.close(STREAM_CLOSE.tryAgainLater));
    await stopListening();
  };
}
