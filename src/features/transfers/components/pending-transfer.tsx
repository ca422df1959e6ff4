import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import type { ChildChoice } from '@/features/children/components/child-chips';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';
import type { TrackedTransfer } from '@/store/transfers.slice';

import { describeTransfer } from '../describe-transfer';
import type { TransferSending } from '../use-transfer-sending';

import { Recipient } from './recipient';

interface Props extends ChildChoice {
  tracked: TrackedTransfer;
  sending: TransferSending;
}

export function PendingTransfer({ tracked, sending, ...choice }: Props): ReactNode {
  const t = useTexts();
  const offline = useOfflineReason() !== undefined;
  const { order, work } = tracked;
  const footer = (
    <>
      <OnlineButton
        icon="retry"
        label={work ? t.common.wait : t.transfers.tryAgain}
        busy={work !== undefined}
        problem={sending.problem}
        onPress={() => sending.resend(order)}
      />
      {work !== 'sending' && (
        <Button
          look="plain"
          label={t.transfers.discard}
          disabled={offline || work === 'discarding'}
          onPress={() => sending.discard(order)}
        />
      )}
    </>
  );

  return (
    <Page title={t.transfers.title[order.direction]} exit="close" footer={footer}>
      {!work && <Recipient {...choice} />}
      <Spotlight {...describeTransfer(tracked, t)}>
        <AppText kind="strong" centred>
          {t.transfers.summary[order.direction](t.format.money(order.amountCents), choice.chosen.firstName)}
        </AppText>
      </Spotlight>
      {sending.sheet}
    </Page>
  );
}
