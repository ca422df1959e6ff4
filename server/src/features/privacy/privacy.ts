import { erasureInput, saoPauloDate } from '@pataca/domain';

import { fileRoute, route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { sendPieces } from '../../platform/http/send-range';
import type { UploadNeeds } from '../uploads/uploads';

import { openCopy } from './data-copy';
import { erase } from './erase';
import { storedData } from './stored-data';

export function privacy(core: Core & UploadNeeds): void {
  const { accounts, clock } = core;
  core.routes.push(
    route('get', '/children/:id/data/summary', 'guardian', async ({ caller, pathId }) => ({
      stored: await accounts.readFor(caller, pathId(), storedData(pathId())),
    })),
    fileRoute('get', '/children/:id/data', 'confirmedGuardian', async ({ caller, pathId, response }) => {
      const copy = await openCopy(core, caller, pathId());
      await sendPieces(response.attachment(`pataca-${saoPauloDate(clock.now())}.zip`), copy);
    }),
    route('post', '/children/:id/erase', 'confirmedGuardian', async ({ caller, pathId, body }) => {
      const [childId, { what }] = [pathId(), body(erasureInput)];
      await erase(core, caller, childId, what);
      if (what === 'media') return { child: await accounts.child(caller, childId) };
    }),
  );
}
