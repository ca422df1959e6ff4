import type { PairedDevice } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { ProblemNotice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { unpairDevice } from '../pairing-commands';

interface Props {
  childId: string;
  device: PairedDevice;
  onUnpaired: () => void;
}

export function DeviceCard({ childId, device, onUnpaired }: Props): ReactNode {
  const t = useTexts();
  const command = useCommand();
  const [asking, setAsking] = useState(false);
  const lastUse = t.pairing.lastUse(t.format.dayAndTime(device.lastUsedAt, useNow()));

  return (
    <Panel>
      <ListItem
        emblem={{ icon: 'device', ink: 'accent' }}
        title={device.deviceLabel}
        detail={`${t.pairing.pairedOn(t.format.date(device.pairedAt))}\n${lastUse}`}
      />
      {!asking && <ProblemNotice problem={command.problem} />}
      <Button look="danger" label={t.pairing.unpair} busy={command.busy} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet
          title={t.pairing.unpairQuestion(device.deviceLabel)}
          detail={`${lastUse}. ${t.pairing.unpairDetail}`}
          onDismiss={() => setAsking(false)}
        >
          <OnlineButton
            look="danger"
            label={t.pairing.unpair}
            {...command.button}
            onPress={() => void command.send(unpairDevice(childId, device), { onDone: onUnpaired })}
          />
        </Sheet>
      )}
    </Panel>
  );
}
