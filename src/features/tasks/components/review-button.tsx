import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectPendingClaims } from '../payments';

/** Leads to the tasks that wait for approval, when there are at least `fewest`. */
export function ReviewButton({ fewest = 1 }: { fewest?: number }): ReactNode {
  const words = useTexts().tasks.review;
  const count = usePhoneState(selectPendingClaims).length;
  if (count < fewest) return null;
  return (
    <Button
      look="tonal"
      icon="task"
      label={words.open(count)}
      onPress={() => router.navigate('/tasks-done')}
    />
  );
}
