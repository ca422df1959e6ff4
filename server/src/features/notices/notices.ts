import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

import { NoticeService } from './notice.service';

export function notices(core: Core): NoticeService {
  const service = new NoticeService(core);
  core.routes.push(
    route('get', '/issuer/notices', 'issuer', async () => ({ notices: await service.waiting() })),
  );
  return service;
}
