import { TEXT_LIMITS, transferOrderInput, type TransferDirection } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { useAmountText } from '@/components/amount-input';
import { AmountKeypad } from '@/components/amount-keypad';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { QuickAmounts } from '@/components/quick-amounts';
import { usePhone } from '@/device/use-phone';
import type { ChildChoice } from '@/features/children/components/child-chips';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectTransferWith } from '@/store/transfers.slice';

import { useTransferSending } from '../use-transfer-sending';

import { AmountPreview } from './amount-preview';
import { PendingTransfer } from './pending-transfer';
import { Recipient } from './recipient';
import { TransferResult } from './transfer-result';

const QUICK_CENTS = [1000, 2000, 5000, 10_000];
const ROOM_FOR_QUICK_AMOUNTS = 640;
const draftSchema = transferOrderInput.omit({ id: true });

/** A child's earlier transfer is shown in the form's place until the guardian has seen how it ended. */
export function TransferForm({
  direction,
  initialCents,
  ...choice
}: ChildChoice & { direction: TransferDirection; initialCents: number }): ReactNode {
  const t = useTexts();
  const { newId } = usePhone().crypto;
  const tall = useIsTallScreen();
  const quickAmountsFit = useIsTallScreen(ROOM_FOR_QUICK_AMOUNTS);
  const sending = useTransferSending(choice.chosen);
  const child = choice.chosen;
  const tracked = usePhoneState((state) => selectTransferWith(state, child.id));
  const [typed, setTyped] = useState(useAmountText()(initialCents));
  const amountCents = t.format.centsOf(typed);
  const [note, setNote] = useState('');
  const draft = draftSchema.safeParse({ childId: child.id, amountCents, note, direction }).data;

  const amount = {
    value: typed,
    onChangeText(text: string): void {
      sending.clearProblem();
      setTyped(text);
    },
  };

  if (tracked?.outcome || (tracked?.refusal && !sending.busy))
    return <TransferResult tracked={tracked} child={child} />;
  if (tracked) return <PendingTransfer tracked={tracked} {...choice} sending={sending} />;

  // A short screen pins the amount and moves the extras down, so that amount and keypad show together.
  const preview = <AmountPreview child={child} direction={direction} {...amount} />;
  const quickAmounts = <QuickAmounts options={QUICK_CENTS} {...amount} />;
  const noteField = (
    <Field
      icon="note"
      label={t.transfers.optionalNote}
      limit={TEXT_LIMITS.note}
      value={note}
      onChangeText={setNote}
    />
  );
  return (
    <Page
      title={t.transfers.title[direction]}
      exit="close"
      head={!tall && preview}
      footer={
        <OnlineButton
          icon="biometrics"
          label={t.transfers.confirm}
          disabled={!draft}
          problem={sending.problem}
          onPress={() => draft && sending.send({ ...draft, id: newId() })}
        />
      }
    >
      <Recipient {...choice} />
      {tall && preview}
      {quickAmountsFit && quickAmounts}
      {tall && noteField}
      <AmountKeypad {...amount} />
      {!quickAmountsFit && quickAmounts}
      {!tall && noteField}
      <DiscardGuard when={note.trim() !== ''} />
      {sending.sheet}
    </Page>
  );
}
