import { useFetched, type Fetched } from '@/hooks/use-fetched';
import type { Attachment } from '@/store/drafts.slice';
import { usePhoneState } from '@/store/hooks';

import { attachmentKey } from './attachment';
import { locateAttachment } from './locate-attachment';

/** The photo's address on the phone. Any erasure deletes every download, so it is then fetched again. */
export function usePhoto(photo: Attachment | null): Fetched<string | null> {
  return useFetched<string | null>(
    photo ? locateAttachment('photo', photo) : (): Promise<null> => Promise.resolve(null),
    photo ? attachmentKey(photo) : '',
    usePhoneState(({ family }) => family.erasures),
  );
}
