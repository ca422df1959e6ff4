import type { Language } from '@pataca/domain';
import { makeZip } from 'client-zip';

import type { Core } from '../../core/core';
import { childFor, type Caller } from '../../core/families/access';
import type { ChildRecord } from '../../core/families/child.model';
import { Guardians } from '../../core/families/guardian.model';
import { everyRow } from '../../platform/database/every-row';
import { together } from '../../platform/database/query';
import { piecesOf } from '../../platform/http/send-range';
import { found } from '../../platform/refusal';
import { Uploads, type UploadRecord } from '../uploads/upload.model';
import { uploads, type UploadNeeds } from '../uploads/uploads';

import { COPY_GUIDES } from './copy-guide';

interface ZippedFile {
  name: string;
  input: string | AsyncIterable<string | Buffer>;
  lastModified: Date;
}

function fileNameOf({ id, kind, contentType }: UploadRecord): string {
  return kind === 'photo'
    ? `photos/${id}.jpg`
    : `voice/${id}.${contentType.replace('audio/', '').replace('mp4', 'm4a')}`;
}

/** A JSON array with a row on each line. */
async function* jsonOf(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  let count = 0;
  yield '[';
  for await (const rows of pages)
    if (rows.length > 0)
      yield rows.map((row) => `${count++ > 0 ? ',' : ''}\n${JSON.stringify(row)}`).join('');
  yield '\n]\n';
}

async function* filesOf(
  core: Core & UploadNeeds,
  child: ChildRecord,
  language: Language,
): AsyncGenerator<ZippedFile> {
  const { database, childData, clock } = core;
  const lastModified = clock.now();
  yield { ...COPY_GUIDES[language], lastModified };
  for (const { table, copy } of childData)
    if (copy) yield { name: `data/${table.name}.json`, input: jsonOf(copy(database, child)), lastModified };

  for await (const page of everyRow(database, Uploads, { childId: child.id }, 'uploadedAt'))
    for (const upload of page)
      yield {
        name: fileNameOf(upload),
        input: piecesOf(core.serviceOf(uploads).fileOf(upload)),
        lastModified: upload.uploadedAt,
      };
}

/** A ZIP that is read from the database only as fast as the holder takes it. */
export async function openCopy(
  core: Core & UploadNeeds,
  caller: Caller,
  childId: string,
): Promise<AsyncIterable<Uint8Array>> {
  const { child, language } = await core.database.read(
    together({
      child: childFor(caller, childId, 'holder'),
      language: Guardians.value('language', { id: caller.guardianId }).map(found),
    }),
  );
  return makeZip(filesOf(core, child, language));
}
