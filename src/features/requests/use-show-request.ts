import { router } from 'expo-router';

import { useLeave } from '@/hooks/go-back';
import { useSpeech } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';

/** Puts a request that was just queued in place of its form, and tells an early reader so. */
export function useShowRequest(): (id: string) => void {
  const say = useSpeech();
  const { outbox } = useTexts();
  return useLeave((id: string) => {
    router.replace(`/request/${id}`);
    say(outbox.says.asked);
  });
}
