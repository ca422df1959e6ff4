import { fileURLToPath } from 'node:url';

import { PAGE_LIMIT, type Child } from '@pataca/domain';
import { Guardians } from '@pataca/server/core/families/guardian.model';
import { Cards } from '@pataca/server/features/cards/card.model';
import { cardView } from '@pataca/server/features/cards/card.view';
import { pairing } from '@pataca/server/features/pairing/pairing';
import { statement } from '@pataca/server/features/statement/statement';
import { build } from 'esbuild';
import { static as serveFiles } from 'express';
import { z } from 'zod';

import { TEST_PINS } from '../browser-phone';
import type { DevServer } from '../server/dev-server';

import { enrolEmptyFamily, presetPhones } from './families';
import type { WorkbenchChild, WorkbenchState } from './workbench-state';

const MAILS_SHOWN = 8;
const clockMove = z.object({ days: z.int().min(1).max(366) });
const besideThisFile = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export async function mountWorkbench(
  server: DevServer,
  { appPort, guardianId }: { appPort: number; guardianId: string },
): Promise<void> {
  const { devRoutes, services, inbox, clock } = server;
  const guardian = { guardianId, childId: null };
  const { outputFiles } = await build({
    entryPoints: [besideThisFile('workbench.tsx')],
    bundle: true,
    minify: true,
    write: false,
    jsx: 'automatic',
    tsconfigRaw: {},
  });

  async function withHistory(child: Child): Promise<WorkbenchChild> {
    const { entries } = await services.serviceOf(statement).page(guardian, {
      childId: child.id,
      filter: 'all',
      limit: PAGE_LIMIT.most,
    });
    const cards = await services.database.read(
      Cards.all({ childId: child.id }, { orderBy: 'createdAt', descending: true }),
    );
    const purchases = new Map(entries.flatMap(({ purchase }) => (purchase ? [[purchase.id, purchase]] : [])));
    return {
      ...child,
      newestEntryId: entries[0]?.id,
      cards: cards.map(cardView),
      purchases: [...purchases.values()],
    };
  }

  devRoutes
    .use(serveFiles(besideThisFile('page')))
    .get('/workbench.js', (_request, reply) => reply.type('js').send(outputFiles[0]?.text))
    .post('/pairing-code/:childId', async ({ params }, reply) =>
      reply.json(await services.serviceOf(pairing).regenerate(guardian, params.childId)),
    )
    .post('/family/:which', async ({ params }, reply) => {
      guardian.guardianId = params.which === 'empty' ? await enrolEmptyFamily(server) : guardianId;
      reply.json(await presetPhones(server, guardian.guardianId));
    })
    .get('/clock', (_request, reply) => reply.json({ offsetMs: clock.offsetMs }))
    .post('/clock', async ({ body }, reply) => {
      clock.advanceMinutes(clockMove.parse(body).days * 24 * 60);
      await services.dueWork.catchUp();
      reply.json({ offsetMs: clock.offsetMs });
    })
    .get('/state', async (_request, reply) => {
      const open = (await services.accounts.children(guardian)).filter(({ status }) => status === 'active');
      reply.json({
        appPort,
        now: clock.now().toISOString(),
        pins: TEST_PINS,
        bankAccountId: await services.database.read(
          Guardians.value('bankAccountId', { id: guardian.guardianId }),
        ),
        children: await Promise.all(open.map(withHistory)),
        mails: inbox.mails.slice(-MAILS_SHOWN).reverse(),
      } satisfies WorkbenchState);
    });
}
