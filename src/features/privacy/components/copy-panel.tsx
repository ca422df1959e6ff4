import { saoPauloDate, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { useHoldersOnly } from '@/features/children/holder';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { OnlineButton } from '@/features/sync/components/online-button';
import { shareDownload } from '@/features/sync/share-download';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

export function CopyPanel({ child }: { child: Child }): ReactNode {
  const words = useTexts().privacy.copy;
  const dispatch = usePhoneDispatch();
  const { confirm, sheet } = useConfirmation();
  const { busy, problem, run } = useTask();
  const holdersOnly = useHoldersOnly(child);

  async function takeCopy(): Promise<void> {
    const pinHash = await confirm({ title: `${words.label}?` });
    const file = { name: `pataca-${saoPauloDate(new Date())}.zip`, mimeType: 'application/zip' };
    if (pinHash) await dispatch(shareDownload(`/children/${child.id}/data`, file, pinHash));
  }

  return (
    <Panel>
      <AppText kind="small">{words.detail}</AppText>
      <OnlineButton
        look="tonal"
        icon="download"
        label={words.label}
        barredBy={holdersOnly}
        busy={busy}
        problem={problem}
        onPress={() => run(takeCopy)}
      />
      {sheet}
    </Panel>
  );
}
