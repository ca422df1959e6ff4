import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { idField, uploadPath } from '@pataca/domain';
import multer, { MulterError } from 'multer';
import { z } from 'zod';

import { route, type Route } from '../../core/callers/route';
import { sendRange } from '../../platform/http/send-range';
import { parseInput } from '../../platform/parse-input';
import { invalidFields, Refusal } from '../../platform/refusal';

import type { UploadService } from './upload.service';

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const uploadFields = z.object({ id: idField });

// Files wait their turn on disk, where they take no memory, in a folder that only this user can read.
const waitingRoom = mkdtempSync(join(tmpdir(), 'pataca-uploads-'));
process.once('exit', () => rmSync(waitingRoom, { recursive: true, force: true }));
const receiveFile = promisify(
  multer({
    dest: waitingRoom,
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 256 },
  }).single('file'),
);

function refuseForm(error: Error): never {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    throw new Refusal('too_large', 'The file is larger than 10 MB');
  const diskFailed = 'syscall' in error;
  throw diskFailed ? error : invalidFields({ body: error.message });
}

export function uploadRoutes(uploads: UploadService): Route[] {
  return [
    route('post', '/uploads', 'child', async ({ caller, request, response }) => {
      await receiveFile(request, response).catch(refuseForm);
      const { file } = request;
      if (!file) throw invalidFields({ file: 'Expected a multipart form with a file' });
      try {
        const { id } = parseInput(uploadFields, request.body);
        await uploads.store(caller.childId, id, () => readFile(file.path));
        return { path: uploadPath(id) };
      } finally {
        await rm(file.path, { force: true });
      }
    }),
    route('get', '/uploads/:id', 'family', async ({ caller, pathId, request, response }) => {
      const { contentType, content } = await uploads.read(caller, pathId());
      sendRange(request, response.type(contentType), content);
    }),
  ];
}
