import type { Child } from '@pataca/domain';
import { useEffect, type ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Facts } from '@/components/facts';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { RepeatTransfer } from '@/features/allowances/components/repeat-transfer';
import { moneyFacts } from '@/features/children/money-facts';
import { goBack } from '@/hooks/go-back';
import { useAppStatus } from '@/hooks/use-app-status';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardian } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { receiptClosed, type TrackedTransfer } from '@/store/transfers.slice';

import { describeTransfer } from '../describe-transfer';
import { acknowledgeTransfer, refreshBalances } from '../transfer.service';
import { useBankMoney } from '../use-bank-money';

import { ShareReceipt } from './share-receipt';

export function TransferResult({ tracked, child }: { tracked: TrackedTransfer; child: Child }): ReactNode {
  const t = useTexts();
  const { transfers, format } = t;
  const { order, outcome } = tracked;
  const dispatch = usePhoneDispatch();
  const { concealed } = useAppStatus();
  const guardian = usePhoneState(selectGuardian);
  const bankMoney = useBankMoney();
  // Until then the phone may still hold the balances from before the transfer.
  const balancesAreNew = useFetched(refreshBalances(), order.id).data;
  const completed = outcome?.status === 'completed';

  useEffect(() => {
    if (!concealed) void dispatch(acknowledgeTransfer(order.id));
  }, [dispatch, order.id, concealed]);
  useEffect(() => () => void dispatch(receiptClosed(order.id)), [dispatch, order.id]);

  return (
    <Page
      title={transfers.title[order.direction]}
      exit="close"
      footer={<Button label={t.common.done} onPress={goBack} />}
    >
      <Spotlight {...describeTransfer(tracked, t)}>
        <Amount size="giant" struck={!completed}>
          {format.money(order.amountCents)}
        </Amount>
      </Spotlight>
      <Facts
        facts={[
          [transfers.party[order.direction], child.firstName],
          [transfers.note, order.note],
          [transfers.when, outcome && format.dateAndTime(outcome.createdAt)],
          [transfers.fee, completed ? transfers.noFee : null],
        ]}
      />
      {balancesAreNew && guardian && (
        <Facts facts={[...moneyFacts(child, t), [transfers.yourBalance, bankMoney(guardian.balanceCents)]]} />
      )}
      <ShareReceipt transfer={outcome} child={child} />
      <RepeatTransfer transfer={outcome} child={child} />
    </Page>
  );
}
