import { childQuery, newPairingCodeInput, pairCheckInput, pairInput } from '@pataca/domain';
import { subDays } from 'date-fns/subDays';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { endSessions } from '../../core/sessions/session-changes';
import { Sessions } from '../../core/sessions/session.model';

import { PairingCodes } from './pairing-code.model';
import { voidPairingCodeOf } from './pairing-codes';
import { PairingService } from './pairing.service';

export function pairing(core: Core): PairingService {
  const service = new PairingService(core);
  core.routes.push(
    route('post', '/children/:id/pairing-code', 'guardian', async ({ caller, pathId, body }) => ({
      pairingCode: await service.regenerate(caller, pathId(), body(newPairingCodeInput).id),
    })),
    route('post', '/pair/check', 'anyone', async ({ body, visitor }) => {
      await service.check(body(pairCheckInput), visitor.address);
    }),
    route('post', '/pair', 'anyone', ({ body, visitor }) => service.pair(body(pairInput), visitor.address)),
    route('get', '/devices', 'guardian', async ({ caller, query }) => ({
      devices: await service.devices(caller, query(childQuery).childId),
    })),
    route('delete', '/devices/:id', 'guardian', ({ caller, pathId }) => service.unpair(caller, pathId())),
  );
  core.accounts.addToChildView(({ id }) => ({ deviceCount: Sessions.count({ childId: id }) }));
  core.onClosing.push(({ booking, child }) => endSessions(booking, { childId: child.id }));
  core.onLeaving.push(voidPairingCodeOf, ({ booking, child }, guardianId) =>
    endSessions(booking, { childId: child.id, guardianId }),
  );
  core.childData.push(childData(PairingCodes, { copy: { without: ['code'] }, erasure: 'remove' }));
  core.onRestore.child.push(({ booking, child }) => {
    booking.update(PairingCodes, { childId: child.id }, { expiresAt: booking.now });
    return endSessions(booking, { childId: child.id });
  });
  core.dueWork.add({
    name: 'sweep pairing codes',
    every: { hours: 1 },
    // A child's newest code stays, so that it can still be told to have expired.
    run: (now) =>
      core.database.repository(PairingCodes).remove({ replaced: true, expiresAt: { lt: subDays(now, 1) } }),
  });
  return service;
}
