import type { Child, Erasure } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { showToast } from '@/components/toasts';
import { useHoldersOnly } from '@/features/children/holder';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useTexts } from '@/i18n/use-texts';

import { eraseEverything, eraseMedia } from '../privacy-commands';

const COMMANDS = { media: eraseMedia, everything: eraseEverything };

interface Props {
  child: Child;
  what: Erasure;
  barredBy?: string;
}

export function ErasePanel({ child, what, barredBy }: Props): ReactNode {
  const { privacy } = useTexts();
  const command = useCommand();
  const holdersOnly = useHoldersOnly(child);
  const { label, detail } = privacy[what];

  function erase(): void {
    void command.send(COMMANDS[what](child), {
      confirm: { detail: privacy.final },
      onDone: () => showToast({ icon: 'check', title: privacy.erased[what] }),
    });
  }

  return (
    <Panel>
      <AppText kind="small">{`${detail} ${privacy.final}`}</AppText>
      <OnlineButton
        look="danger"
        icon="trash"
        label={label}
        barredBy={holdersOnly ?? barredBy}
        {...command.button}
        onPress={erase}
      />
      {command.sheet}
    </Panel>
  );
}
