import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { useCardActions } from '@/features/card/use-card-actions';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';

/** The way on from a card that is not active. No pass lifts that, since it was stopped for a reason of its own. */
export function UnblockCard({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const { offered, perform, button, sheet } = useCardActions(child);
  if (!offered.includes('unblock'))
    return (
      <Button
        icon="card"
        label={t.card.titleOf(child.firstName)}
        onPress={() => router.navigate(`/child/${child.id}/card`)}
      />
    );
  return (
    <>
      <OnlineButton
        icon="unlock"
        label={t.statement.unblockCard}
        {...button}
        onPress={() => perform('unblock')}
      />
      {sheet}
    </>
  );
}
