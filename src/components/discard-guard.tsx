import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { useTexts } from '@/i18n/use-texts';

import { Button } from './button';
import { Sheet } from './sheet';

/** Asks before any way of leaving the screen loses what was put into it. */
export function DiscardGuard({ when, onDiscard }: { when: boolean; onDiscard?: () => void }): ReactNode {
  const { common, outbox } = useTexts();
  const { discard } = common;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <Sheet
        title={discard.title}
        detail={discard.detail}
        says={[discard.title, discard.detail, outbox.says.binOrKeep]}
        dismissLabel={discard.stay}
        onDismiss={() => setLeaving(null)}
      >
        <Button
          look="danger"
          icon="trash"
          label={discard.leave}
          onPress={() => {
            onDiscard?.();
            navigation.dispatch(leaving);
          }}
        />
      </Sheet>
    )
  );
}
