import { MAX_GOALS, type Child, type Picture } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useTexts } from '@/i18n/use-texts';

export const canWish = ({ goals }: Child): boolean => goals.length < MAX_GOALS;

/** Turns a no into a wish for a goal: one `like` a request, or for a price and a picture. */
export function SaveUpButton(params: { like: string } | { cents: number; picture: Picture }): ReactNode {
  const { saveUp } = useTexts().piggy;
  return (
    <Button
      look="tonal"
      icon="piggy"
      label={saveUp}
      says={saveUp}
      onPress={() => router.replace({ pathname: '/wish', params })}
    />
  );
}
