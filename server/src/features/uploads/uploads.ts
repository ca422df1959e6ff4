import type { Core } from '../../core/core';

import type { ClipReader } from './media';
import { uploadRoutes } from './upload.routes';
import { UploadService } from './upload.service';

export interface UploadNeeds {
  readClip: ClipReader;
}

export function uploads(core: Core & UploadNeeds): void {
  const service = new UploadService(core, core.readClip);
  core.routes.push(...uploadRoutes(service));
  core.dueWork.add({ name: 'sweep uploads', every: { hours: 1 }, run: (now) => service.sweep(now) });
}
