import { idField, uploadPath } from '@pataca/domain';
import { z } from 'zod';

import { fileRoute, type Route } from '../../core/callers/route';
import { sendRange } from '../../platform/http/send-range';
import { parseInput } from '../../platform/parse-input';

import { receiveFile } from './receive-file';
import type { UploadService } from './upload.service';

const uploadFields = z.object({ id: idField });

export function uploadRoutes(uploads: UploadService): Route[] {
  return [
    fileRoute('post', '/uploads', 'child', ({ caller, request }) =>
      receiveFile(request, {
        admit: (fields) => uploads.requireRoom(caller.childId, uploadFields.safeParse(fields).data?.id),
        async use(fields, load) {
          const { id } = parseInput(uploadFields, fields);
          await uploads.store(caller.childId, id, load);
          return { path: uploadPath(id) };
        },
      }),
    ),
    fileRoute('get', '/uploads/:id', 'family', async ({ caller, pathId, request, response }) =>
      sendRange(request, response, await uploads.open(caller, pathId())),
    ),
  ];
}
