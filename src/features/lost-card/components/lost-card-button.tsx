import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { nicknameOf } from '@/features/children/nickname-of';
import { enqueue } from '@/features/outbox/outbox.service';
import { RequestRow } from '@/features/requests/components/request-row';
import { isOpen, selectShownRequests } from '@/features/requests/shown-request';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

/** "I lost my card", and once that is said, how the request stands. */
export function LostCardButton({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.lostCard;
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const [asking, setAsking] = useState(false);
  const cardId = child.card?.id;
  const told = usePhoneState(selectShownRequests).find(
    (request) => request.kind === 'lost_card' && request.cardId === cardId && isOpen(request),
  );
  if (child.card?.state !== 'active') return null;
  if (told) return <RequestRow request={told} />;

  async function tell(): Promise<void> {
    const wish = { amountCents: 0, reason: words.iLostIt, picture: null };
    const id = await dispatch(
      enqueue(child.id, { kind: 'request', ...wish, about: { kind: 'lost_card', cardId } }),
    );
    setAsking(false);
    router.navigate(`/request/${id}`);
  }
  const guardian = nicknameOf(child, t);
  return (
    <>
      <Button
        look="tonal"
        icon="search"
        label={words.iLostIt}
        says={words.iLostIt}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          title={words.question}
          detail={words.comfort(guardian)}
          says={[words.question, words.comfort(guardian), words.says.tell]}
          dismissLabel={words.iHaveIt}
          onDismiss={() => setAsking(false)}
        >
          <Button
            icon="ask"
            label={words.tell(guardian)}
            says={t.outbox.says.asked}
            busy={task.busy}
            onPress={() => task.run(tell)}
            problem={task.problem}
          />
        </Sheet>
      )}
    </>
  );
}
