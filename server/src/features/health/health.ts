import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

export function health({ routes, storage }: Core): void {
  routes.push(
    route('get', '/health', 'anyone', async () => {
      await storage.ping();
      return { status: 'ok' };
    }),
  );
}
