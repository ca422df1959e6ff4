import { useEffect } from 'react';

import { usePhone } from './use-phone';

/** Keeps the phone's voice from talking over a recording or a clip. */
export function useQuietWhile(sounding: boolean): void {
  const { narrator } = usePhone();
  useEffect(() => (sounding ? narrator.keepQuiet() : undefined), [narrator, sounding]);
}
