import {
  disputeInput,
  TEXT_LIMITS,
  type Child,
  type DisputeInput,
  type Entry,
  type Purchase,
} from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Panel } from '@/components/layout';
import { ListItem, ListSwitch } from '@/components/list-item';
import { MissingScreen } from '@/components/missing-screen';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { usePhone } from '@/device/use-phone';
import { actOnCard } from '@/features/card/card-commands';
import { useCommand } from '@/features/commands/use-command';
import { DisputeState } from '@/features/statement/components/dispute-state';
import { shopTitle } from '@/features/statement/shop-title';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { openDispute } from '../dispute-commands';

import { DisputeClues } from './dispute-clues';
import { ReasonChoices } from './reason-choices';

interface Props {
  entry: Entry;
  child: Child;
}

/** Once the purchase is disputed, here or on another phone, the dispute's state takes the form's place. */
function DisputeForm({ entry, child, purchase }: Props & { purchase: Purchase }): ReactNode {
  const t = useTexts();
  const words = t.disputes;
  const [id] = useState(usePhone().crypto.newId);
  const [blockChoice, setBlockChoice] = useState<boolean>();
  const disputing = useCommand();
  const blocking = useCommand();
  const form = useCheckedForm({
    initialValues: { id, entryId: entry.id, reason: 'not_recognised', note: '' },
    schema: disputeInput,
    command: disputing,
    onSubmit: dispute,
  });

  const amount = t.format.money(purchase.chargedCents);
  const card = child.card?.id === purchase.cardId ? child.card : null;
  const block = card?.state === 'active' && actOnCard(child.id, card.id, 'block');
  const blocksFor = (reason: string): boolean =>
    block !== false && (blockChoice ?? reason === 'not_recognised');
  const asking = !purchase.dispute && purchase.chargedCents > 0;

  function dispute(input: DisputeInput): Promise<boolean> {
    const blocks = blocksFor(input.reason);
    return disputing.send(openDispute(child.id, purchase, input), {
      confirm: { title: words.question(amount, blocks), detail: words.consequence },
      onConfirmed: (pinHash) => block && blocks && void blocking.send(block, { pinHash }),
    });
  }

  return (
    <Page
      title={words.title}
      exit="close"
      footer={
        asking ? (
          <OnlineButton
            icon="biometrics"
            label={words.send(blocksFor(form.values.reason))}
            {...form.button}
          />
        ) : (
          <Button label={t.common.done} onPress={goBack} />
        )
      }
    >
      <Panel>
        <ListItem
          emblem={CATEGORY_EMBLEMS[purchase.category]}
          title={shopTitle(purchase, t)}
          detail={t.format.dateAndTime(entry.occurredAt)}
          trailing={<Amount>{amount}</Amount>}
        />
      </Panel>
      {purchase.dispute ? (
        <DisputeState dispute={purchase.dispute} />
      ) : (
        !asking && <Notice text={words.costsNothing} />
      )}
      {asking && (
        <>
          <DisputeClues entry={entry} child={child} />
          <ReasonChoices {...form.field('reason')} />
          {block && (
            <Panel>
              <ListSwitch
                title={words.alsoBlock}
                detail={t.card.consequence.block}
                on={blocksFor(form.values.reason)}
                disabled={form.busy}
                onFlip={setBlockChoice}
              />
            </Panel>
          )}
          <Field label={words.note} multiline limit={TEXT_LIMITS.disputeNote} {...form.field('note')} />
          <DiscardGuard when={form.unsaved && form.values.note.trim() !== ''} />
        </>
      )}
      {card?.state === 'blocked' && <Notice icon="lock" text={words.cardBlocked} />}
      {purchase.cardId && (card?.state ?? 'cancelled') === 'cancelled' && (
        <Notice icon="lock" text={words.cardCancelled} />
      )}
      {block && !asking && (
        <OnlineButton
          look="tonal"
          icon="lock"
          label={words.blockCard}
          {...blocking.button}
          onPress={() =>
            void blocking.send(block, { confirm: { title: t.card.question.block(child.firstName) } })
          }
        />
      )}
      {disputing.sheet}
      {blocking.sheet}
    </Page>
  );
}

export function DisputeScreen({ entry, child }: Props): ReactNode {
  return entry.purchase ? (
    <DisputeForm entry={entry} child={child} purchase={entry.purchase} />
  ) : (
    <MissingScreen />
  );
}
