import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { closeChild } from '@/features/children/child-commands';
import { useHoldersOnly } from '@/features/children/holder';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';

import { closeAndEraseMedia } from '../privacy-commands';

import { CopyPanel } from './copy-panel';

export function CloseScreen({ child }: { child: Child }): ReactNode {
  const { children, privacy, purchases, common, goals, format } = useTexts();
  const command = useCommand();
  const holdersOnly = useHoldersOnly(child);
  const [erases, setErases] = useState(true);
  const showAccount = useLeave(() => router.dismissTo(`/child/${child.id}`));

  // The account can close and its erasure then fail, which leaves that to try again.
  const isClosed = child.status === 'closed';
  const title = isClosed ? children.closed : children.closeQuestion(child.firstName);
  const amount = format.money(Math.abs(child.balanceCents));
  const consequence = child.balanceCents < 0 ? purchases.belowZero.closing : children.closeDetail;
  const detail = isClosed
    ? children.closedDetail
    : consequence(child.savedCents > 0 ? goals.withPiggyBank(amount) : amount);
  const whatRemains = erases ? privacy.media.label : common.done;

  function close(): void {
    if (isClosed && !erases) return showAccount();
    void command.send(erases ? closeAndEraseMedia(child) : closeChild(child.id), {
      confirm: {
        title: erases ? `${privacy.closeAndErase(child.firstName)}?` : title,
        detail: privacy.final,
      },
      onDone: showAccount,
    });
  }

  return (
    <Page
      title={children.close}
      exit="back"
      footer={
        <OnlineButton
          look="danger"
          label={isClosed ? whatRemains : children.close}
          barredBy={holdersOnly}
          {...command.button}
          onPress={close}
        />
      }
    >
      <Spotlight icon="forbidden" ink="danger" title={title} detail={detail} />
      <Panel>
        <ListSwitch
          title={privacy.media.label}
          detail={`${privacy.media.detail} ${privacy.final}`}
          on={erases}
          onFlip={setErases}
          disabled={command.busy}
        />
      </Panel>
      {erases && <CopyPanel child={child} />}
      {command.sheet}
    </Page>
  );
}
