import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createGuards, type PartnerSecrets } from './core/callers/guards';
import type { Route } from './core/callers/route';
import { openStream } from './features/stream/open-stream';
import { StreamHub } from './features/stream/stream-hub';
import { createApp } from './platform/http/create-app';
import { messageClassesOf } from './platform/http/message-classes';
import { paceCalls } from './platform/http/pace-calls';
import { createServices, type HandedIn, type Services } from './services';

/** Longer than a load balancer's usual 60 seconds, so that it never reuses a connection being closed. */
const KEEP_ALIVE_MS = 65_000;
const CLOSE_IDLE_EVERY_MS = 50;
/** A connection that finds this queue full tries again only a second later, which is half of a till's patience. */
const MOST_UNACCEPTED = 4096;

interface ServerOptions extends HandedIn {
  secrets: PartnerSecrets;
  host: string;
  port: number;
  /** If unset, a single proxy is trusted, provided that its address is private or loopback. */
  trustedProxies?: number;
  /** Lets an entry point put routes of its own in front of the API. */
  wrap?: (api: RequestListener) => RequestListener;
}

export interface RunningServer {
  port: number;
  routes: Route[];
  services: Services;
  /** Finishes the calls and the due work under way, then closes the storage. */
  stop(): Promise<void>;
}

export async function startServer({
  secrets,
  host,
  port,
  trustedProxies,
  wrap,
  ...surroundings
}: ServerOptions): Promise<RunningServer> {
  const { storage, log } = surroundings;
  const services = createServices(surroundings);
  const { routes, dueWork } = services;
  const api = createApp(routes, createGuards(services.sessionService, secrets), trustedProxies, log);

  const server = createServer({ ...messageClassesOf(api), keepAliveTimeout: KEEP_ALIVE_MS });
  paceCalls(server, wrap?.(api) ?? api, ({ url = '' }) => url.startsWith('/issuer/'));
  const closeStream = await openStream(server, new StreamHub(services), storage.announcer);
  await once(server.listen({ port, host, backlog: MOST_UNACCEPTED }), 'listening');
  dueWork.start();

  return {
    port: (server.address() as AddressInfo).port,
    routes,
    services,
    async stop() {
      // close() drops only the connections idle at that moment, not those that finish a call later.
      const closingIdle = setInterval(() => server.closeIdleConnections(), CLOSE_IDLE_EVERY_MS);
      server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
      await Promise.all([once(server.close(), 'close'), closeStream()]);
      clearInterval(closingIdle);
      dueWork.stop();
      await services.background.finish();
      await storage.close();
    },
  };
}
