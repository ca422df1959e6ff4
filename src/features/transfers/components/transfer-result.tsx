import type { Child, Transfer } from '@pataca/domain';
import { useEffect, type ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Facts } from '@/components/facts';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { goBack } from '@/hooks/go-back';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { transferDismissed } from '@/store/transfers.slice';

import { refreshBalances } from '../transfer.service';

export function TransferResult({ transfer, child }: { transfer: Transfer; child: Child }): ReactNode {
  const { transfers, format, common } = useTexts();
  const dispatch = usePhoneDispatch();
  const guardian = usePhoneState(({ family }) => family.guardian);
  // Until then the phone may still hold the balances from before the transfer.
  const balancesAreNew = useFetched(refreshBalances(), transfer.id).data;
  const completed = transfer.status === 'completed';

  useEffect(() => () => void dispatch(transferDismissed(transfer.id)), [dispatch, transfer.id]);

  return (
    <Page
      title={transfers.title[transfer.direction]}
      exit="close"
      footer={<Button label={common.done} onPress={goBack} />}
    >
      <Spotlight
        {...(completed
          ? { icon: 'check', title: transfers.completed[transfer.direction] }
          : {
              icon: 'alert',
              ink: 'danger',
              title: transfers.refused,
              detail: common.problems.insufficient_balance,
            })}
      >
        <Amount size="giant" struck={!completed}>
          {format.money(transfer.amountCents)}
        </Amount>
      </Spotlight>
      <Facts
        facts={[
          [transfers.party[transfer.direction], child.firstName],
          [transfers.note, transfer.note],
          [transfers.when, format.dateAndTime(transfer.createdAt)],
          [transfers.fee, transfers.noFee],
        ]}
      />
      {balancesAreNew && guardian && (
        <Facts
          facts={[
            [transfers.balanceOf(child.firstName), format.money(child.balanceCents)],
            [transfers.yourBalance, format.money(guardian.balanceCents)],
          ]}
        />
      )}
    </Page>
  );
}
