import type { ReactNode } from 'react';

import { attachmentKey } from '@/features/outbox/attachment';
import type { Attachments } from '@/store/drafts.slice';

import { ClipPlayer } from './clip-player';
import { PhotoFrame } from './photo-frame';

export function AttachedMedia({ audio, photo }: Partial<Attachments>): ReactNode {
  return (
    <>
      {audio && <ClipPlayer key={attachmentKey(audio)} clip={audio} />}
      {photo && <PhotoFrame photo={photo} />}
    </>
  );
}
