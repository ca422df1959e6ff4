import type { MoneyRequest } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { MissingScreen } from '@/components/missing-screen';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useCommand } from '@/features/commands/use-command';
import { attachmentsOf } from '@/features/outbox/attachment';
import { approveRequest } from '@/features/requests/answer-commands';
import { RequestOutcome } from '@/features/requests/components/request-outcome';
import { RequestSummary } from '@/features/requests/components/request-summary';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

const LATEST_ENTRIES = 3;

/** Blocks a card that its child has lost, beside the latest movements, in case someone else has used it. */
export function LostCardAnswerScreen({ request }: { request: MoneyRequest }): ReactNode {
  const t = useTexts();
  const words = t.lostCard;
  const command = useCommand();
  const guardianId = usePhoneState(selectGuardianId);
  const child = usePhoneState((state) => selectChild(state, request.childId));
  if (!child) return <MissingScreen />;
  const { id, firstName, card } = child;
  const state = card?.id === request.cardId ? card.state : 'cancelled';
  const works = state !== 'blocked' && state !== 'cancelled';
  const pending = request.status === 'pending';

  const approve = (): void =>
    void command.send(approveRequest(request, guardianId, { kind: 'lost_card' }), {
      confirm: works
        ? { title: t.card.question.block(firstName), detail: t.card.consequence.block }
        : { title: words.letKnow(firstName) },
    });
  const footer = pending ? (
    <>
      <OnlineButton
        icon="biometrics"
        label={works ? words.block : words.letKnow(firstName)}
        {...command.button}
        onPress={approve}
      />
      <Button
        look="tonal"
        label={words.turnedUp}
        onPress={() => router.navigate(`/request/${request.id}/decline`)}
      />
    </>
  ) : (
    <Button label={t.common.done} onPress={goBack} />
  );

  return (
    <Page title={words.title} exit="close" footer={footer}>
      <RequestSummary request={request} attachments={attachmentsOf(request.justification)}>
        {!pending && request.status !== 'approved' && <RequestOutcome {...request} />}
      </RequestSummary>
      {works ? (
        <Notice
          icon="card"
          ink={pending ? 'waiting' : 'quiet'}
          title={words.stillWorks(card?.last4 ?? '')}
          text={words.blocking}
        />
      ) : (
        <Notice icon="lock" title={words.stopped} text={words.next[state]}>
          <Button
            look="tonal"
            icon="card"
            label={t.card.titleOf(firstName)}
            onPress={() => router.navigate(`/child/${id}/card`)}
          />
        </Notice>
      )}
      <LatestEntries accounts={[child]} count={LATEST_ENTRIES} />
      {command.sheet}
    </Page>
  );
}
