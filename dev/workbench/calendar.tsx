import type { ReactNode } from 'react';

import { postToDev } from './post-to-dev';

const IN_SAO_PAULO = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'full',
  timeStyle: 'short',
  timeZone: 'America/Sao_Paulo',
});

export function Calendar({ now }: { now: string }): ReactNode {
  return (
    <section>
      <h2>Date</h2>
      <p>
        {IN_SAO_PAULO.format(new Date(now))} in São Paulo. Both phones follow within half a minute, until the
        server is restarted.
      </p>
      <button onClick={() => void postToDev('clock', { days: 1 })}>A day later</button>
      <button onClick={() => void postToDev('clock', { days: 7 })}>A week later</button>
    </section>
  );
}
