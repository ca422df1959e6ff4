import type { TransferOrder } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { ChildChips, type ChildChoice } from '@/features/children/components/child-chips';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';

import type { TransferSending } from '../use-transfer-sending';

export function PendingTransfer({
  order,
  sending,
  ...choice
}: ChildChoice & { order: TransferOrder; sending: TransferSending }): ReactNode {
  const child = choice.chosen;
  const { transfers, common, format } = useTexts();
  const words = {
    idle: { title: transfers.unconfirmed, detail: transfers.unconfirmedDetail },
    sending: { title: transfers.sending },
    checking: { title: transfers.checking, detail: transfers.checkingDetail },
  }[sending.stage];
  const tryAgain = (): void => sending.send(order, child);
  const footer =
    sending.stage === 'idle' ? (
      <OnlineButton icon="retry" label={transfers.tryAgain} problem={sending.problem} onPress={tryAgain} />
    ) : (
      <Button busy label={common.wait} onPress={tryAgain} />
    );

  return (
    <Page title={transfers.title[order.direction]} exit="close" footer={footer}>
      {sending.stage === 'idle' && <ChildChips {...choice} />}
      <Spotlight icon="clock" ink="waiting" {...words}>
        <AppText kind="strong" centred>
          {transfers.summary[order.direction](format.money(order.amountCents), child.firstName)}
        </AppText>
      </Spotlight>
      {sending.sheet}
    </Page>
  );
}
