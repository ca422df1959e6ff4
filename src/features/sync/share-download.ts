import { CallFailure } from '@/api/problem';
import type { RemoteFile } from '@/device/files.adapter';
import { selectLanguage } from '@/store/language.slice';
import type { Thunk } from '@/store/phone-store';
import { selectIsUnlocked } from '@/store/session.slice';

/** Hands a file that the server makes to the system's share sheet. */
export function shareDownload(
  path: string,
  file: Pick<RemoteFile, 'name' | 'mimeType'>,
  pinHash?: string,
): Thunk {
  return async (_dispatch, getState, { api, phone }) => {
    const headers = {
      Authorization: `Bearer ${api.transport.token()}`,
      'Accept-Language': selectLanguage(getState()),
      ...(pinHash && { 'X-Confirmation': pinHash }),
    };
    // A long download may end after the phone was locked or handed to someone else.
    const isWanted = (): boolean => selectIsUnlocked(getState());
    if (!(await phone.files.share({ ...file, url: phone.apiUrl + path, headers }, isWanted)))
      throw new CallFailure('no_answer');
  };
}
