import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import busboy, { type Busboy } from 'busboy';
import type { Request } from 'express';

import { invalidFields, Refusal } from '../../platform/refusal';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
// busboy takes a file that reaches its limit for one that passed it.
const FORM_LIMITS = { fileSize: MAX_UPLOAD_BYTES + 1, files: 1, fields: 4, fieldSize: 256 };

type Fields = Record<string, string>;
/** Reads the file into `workspace`, and gives the part that it fills. */
export type LoadFile = (workspace: Buffer) => Promise<Buffer>;

interface Receiver<Result> {
  /** May refuse before any of the file is stored. It is given the fields that came before the file. */
  admit: (fields: Fields) => Promise<void>;
  use: (fields: Fields, load: LoadFile) => Promise<Result>;
}

const noFile = (): Refusal => invalidFields({ file: 'Expected a multipart form with one file' });

function formOf({ headers }: Request): Busboy {
  try {
    return busboy({ headers, limits: FORM_LIMITS });
  } catch {
    throw noFile();
  }
}

/** Rejects as soon as something is wrong. The rest of the body is then dropped as it comes. */
function readForm(
  request: Request,
  store: (file: Readable, fields: Fields) => Promise<void>,
): Promise<Fields> {
  const form = formOf(request);
  const fields: Fields = {};
  return new Promise<Fields>((resolve, reject) => {
    const malformed = ({ message }: Error): void => reject(invalidFields({ body: message }));
    let storing: Promise<void> | undefined;
    form
      .on('field', (name, value) => (fields[name] = value))
      .on('file', (name, file) => {
        file.on('error', malformed);
        file.on('limit', () => reject(new Refusal('too_large', 'The file is larger than 10 MB')));
        if (name === 'file') storing = store(file, fields).catch(reject);
        else reject(noFile());
      })
      .on('filesLimit', () => reject(noFile()))
      .on('fieldsLimit', () => reject(invalidFields({ body: 'Too many fields' })))
      .on('error', malformed)
      .on('close', () => (storing ? void storing.then(() => resolve(fields)) : reject(noFile())));
    finished(request).catch(malformed);
    request.pipe(form);
  }).finally(() => {
    request.unpipe(form).resume();
    form.destroy();
  });
}

/** With no name, nobody else can open or remove it, and a killed process leaves no child's voice behind. */
async function openNamelessFile(): Promise<FileHandle> {
  await mkdir(tmpdir(), { recursive: true });
  const path = join(tmpdir(), `pataca-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path, { force: true });
  return file;
}

async function readWhole(file: FileHandle, workspace: Buffer): Promise<Buffer> {
  const { bytesRead } = await file.read(workspace, 0, workspace.length, 0);
  return workspace.subarray(0, bytesRead);
}

/** The form's `file` waits on disk, where it takes no memory, until `use` loads it. */
export async function receiveFile<Result>(
  request: Request,
  { admit, use }: Receiver<Result>,
): Promise<Result> {
  const onDisk = await openNamelessFile();
  try {
    const fields = await readForm(request, (file, early) => admit(early).then(() => writeFile(onDisk, file)));
    // From here the wait is the server's, and no sign of a stalled sender.
    request.setTimeout(0);
    return await use(fields, (workspace) => readWhole(onDisk, workspace));
  } finally {
    await onDisk.close();
  }
}
