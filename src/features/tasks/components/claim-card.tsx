import { saoPauloDate } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Panel, Row } from '@/components/layout';
import { Notice, ProblemNotice } from '@/components/notice';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import { nicknameOf } from '@/features/children/nickname-of';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import { attachmentsOf } from '@/features/outbox/attachment';
import { RequestOutcome } from '@/features/requests/components/request-outcome';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { isPayable, type Payment } from '../payments';

import { TaskLine } from './task-line';

function TickBox({ ticked }: { ticked: boolean }): ReactNode {
  const { accent, switchOff } = usePalette();
  return (
    <View
      style={[
        styles.box,
        { borderColor: ticked ? accent : switchOff },
        ticked && { backgroundColor: accent },
      ]}
    >
      {ticked && <Icon name="check" ink="onAccent" size={18} />}
    </View>
  );
}

function PaymentNews({ claim, stage, command }: Payment): ReactNode {
  const t = useTexts();
  const words = t.tasks.review;
  const child = usePhoneState((state) => selectChild(state, claim.childId));
  const isShort = usePhoneState(
    ({ family }) => (family.guardian?.balanceCents ?? Infinity) < claim.amountCents,
  );
  // A command forgets this reason when a balance rises, as the child's does when their other tasks are paid.
  const problem = command?.problem ?? (isShort ? 'insufficient_balance' : undefined);
  const paid = t.format.money(claim.approvedAmountCents ?? 0);
  switch (stage) {
    case 'open':
    case 'sending':
      return null;
    case 'checking':
    case 'unconfirmed':
      return <ProblemNotice problem={stage} />;
    case 'failed':
      return (
        <Notice
          icon="alert"
          ink="danger"
          text={words.notPaid}
          detail={problem && t.common.problems[problem]}
        />
      );
    case 'paid':
      return <Notice icon="check" text={words.paid(paid)} />;
    case 'closed':
      if (claim.status !== 'approved') return <RequestOutcome {...claim} />;
      return <Notice ink="quiet" text={words.paidByOther(nicknameOf(child, t, claim.decidedBy), paid)} />;
  }
}

interface Props {
  payment: Payment;
  ticked: boolean;
  onTick: (on: boolean) => void;
}

/** What a child sent for one task, and how paying for it went. */
export function ClaimCard({ payment, ticked, onTick }: Props): ReactNode {
  const t = useTexts();
  const today = saoPauloDate(useNow());
  const { id, childId, reason, picture, amountCents, doneOn, justification } = payment.claim;
  const name = usePhoneState((state) => selectChild(state, childId)?.firstName);
  const detail = `${name} · ${t.format.day(doneOn ?? today, today)}`;
  const line = <TaskLine picture={picture} title={reason} detail={detail} cents={amountCents} />;
  const payable = isPayable(payment);

  return (
    <Panel role="group" aria-label={`${reason}, ${detail}`} gap="sm" style={payable && styles.overButtons}>
      {payable ? (
        <Touchable role="checkbox" aria-checked={ticked} onPress={() => onTick(!ticked)}>
          <Row>
            <TickBox ticked={ticked} />
            <Column grow>{line}</Column>
          </Row>
        </Touchable>
      ) : (
        line
      )}
      <PaymentNews {...payment} />
      <AttachedMedia {...attachmentsOf(justification)} />
      {payable && (
        <Row gap="none" wrap>
          <Button
            grow
            look="plain"
            label={t.requests.decline}
            onPress={() => router.navigate(`/request/${id}/decline`)}
          />
          <Button
            grow
            look="plain"
            label={t.tasks.review.adjust}
            onPress={() => router.navigate(`/request/${id}/approve`)}
          />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
  overButtons: { paddingBottom: gaps.xs },
});
