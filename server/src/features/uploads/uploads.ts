import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';

import type { ClipReader } from './media';
import { Uploads } from './upload.model';
import { uploadRoutes } from './upload.routes';
import { UploadService } from './upload.service';

export interface UploadNeeds {
  readClip: ClipReader;
}

export function uploads(core: Core & UploadNeeds): UploadService {
  const service = new UploadService(core, core.readClip);
  core.routes.push(...uploadRoutes(service));
  core.dueWork.add({ name: 'sweep uploads', every: { hours: 1 }, run: (now) => service.sweep(now) });
  core.childData.push(childData(Uploads, { copy: { pagedBy: 'uploadedAt' }, erasure: 'remove' }));
  return service;
}
