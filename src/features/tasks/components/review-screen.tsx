import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Facts } from '@/components/facts';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useBankMoney } from '@/features/transfers/use-bank-money';
import { goBack } from '@/hooks/go-back';
import { useScreenfulFirst } from '@/hooks/use-screenful-first';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardian } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { isPayable, totalOf, type Payment } from '../payments';
import { useClaimReview } from '../use-claim-review';

import { ClaimCard } from './claim-card';

const FIRST_CARDS = 6;

/** Sums up what was confirmed, since the rows that went wrong may be out of view. */
function Tally({ sent }: { sent: Payment[] }): ReactNode {
  const { tasks, format } = useTexts();
  const words = tasks.review.tally;
  const paid = sent.filter(({ stage }) => stage === 'paid').map(({ claim }) => claim);
  const unpaid = sent.filter(({ stage }) => stage === 'failed' || stage === 'closed').length;
  const unsure = sent.length - paid.length - unpaid;
  const text = dotted([
    paid.length > 0 && words.paid(paid.length, format.money(totalOf(paid))),
    unsure > 0 && words.unsure(unsure),
    unpaid > 0 && words.unpaid(unpaid),
  ]);
  if (unpaid > 0) return <Notice icon="alert" ink="danger" text={text} />;
  return unsure > 0 ? <Notice icon="clock" ink="waiting" text={text} /> : <Notice icon="check" text={text} />;
}

/** All the tasks that the guardian's children say they did. */
export function ReviewScreen(): ReactNode {
  const t = useTexts();
  const words = t.tasks.review;
  const bankMoney = useBankMoney();
  const guardian = usePhoneState(selectGuardian);
  const known = usePhoneState(({ family }) => family.known);
  const { payments, ticked, sent, tick, button, sheet } = useClaimReview();
  const shown = useScreenfulFirst(payments, FIRST_CARDS);
  const sending = sent.some(({ stage }) => stage === 'sending');
  const finished = ticked.length === 0 && !sending && (sent.length > 0 || !payments.some(isPayable));

  const tickedCents = totalOf(ticked.map(({ claim }) => claim));
  const isShort = guardian && tickedCents > guardian.balanceCents;

  function label(): string {
    const amount = t.format.money(tickedCents);
    if (sending) return t.common.wait;
    if (ticked.length === 0) return words.chooseSome;
    return ticked.length === 1 ? t.answers.approveAndSend(amount) : words.approve(ticked.length, amount);
  }

  const footer = (
    <>
      {sent.length > 0 && !sending && <Tally sent={sent} />}
      {sent.length === 0 && isShort && <Notice icon="alert" ink="waiting" text={words.shortBalance} />}
      {finished ? (
        <Button look="tonal" label={t.common.close} onPress={goBack} />
      ) : (
        <OnlineButton
          icon="biometrics"
          label={label()}
          busy={sending}
          disabled={ticked.length === 0 && !sending}
          {...button}
        />
      )}
    </>
  );
  return (
    <Page title={words.title} exit="back" footer={payments.length > 0 && footer}>
      {payments.length === 0 &&
        (known ? (
          <Spotlight icon="task" title={words.none} detail={words.noneDetail} />
        ) : (
          <AwaitingSync heights={[140, 140]} />
        ))}
      {shown.map((payment) => (
        <ClaimCard
          key={payment.claim.id}
          payment={payment}
          ticked={ticked.includes(payment)}
          onTick={(on) => tick(payment.claim.id, on)}
        />
      ))}
      {guardian && payments.length > 0 && (
        <Facts facts={[[t.transfers.yourBalance, bankMoney(guardian.balanceCents)]]} />
      )}
      {sheet}
    </Page>
  );
}
