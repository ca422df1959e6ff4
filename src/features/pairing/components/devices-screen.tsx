import type { Child, PairedDevice } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Page } from '@/components/page';
import { Sheet } from '@/components/sheet';
import { Spotlight } from '@/components/spotlight';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useFetched } from '@/hooks/use-fetched';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { listDevices, unpairDevice } from '../pairing.service';

export function DevicesScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const devices = useFetched(listDevices(child.id), child.id, child.revision);
  const task = useTask();
  const [leaving, setLeaving] = useState<PairedDevice | null>(null);
  const unpair = ({ id }: PairedDevice): void =>
    task.run(() => dispatch(unpairDevice(id)).then(() => setLeaving(null)));

  return (
    <Page
      title={t.pairing.devices}
      exit="back"
      footer={
        <OnlineButton
          icon="qr"
          label={child.deviceCount > 0 ? t.pairing.pairAnother : t.pairing.pairPhone}
          onPress={() => router.navigate(`/child/${child.id}/pairing-code`)}
        />
      }
    >
      {!devices.data && <Awaiting heights={[136]} problem={devices.problem} onRetry={devices.retry} />}
      {devices.data?.length === 0 && (
        <Spotlight
          icon="device"
          title={t.pairing.noDevices}
          detail={t.pairing.noDevicesDetail(child.firstName)}
        />
      )}
      {devices.data?.map((device) => (
        <Panel key={device.id}>
          <ListItem
            emblem={{ icon: 'device', ink: 'accent' }}
            title={device.deviceLabel}
            detail={t.pairing.pairedOn(t.format.date(device.pairedAt))}
          />
          <Button look="danger" label={t.pairing.unpair} onPress={() => setLeaving(device)} />
        </Panel>
      ))}
      {leaving && (
        <Sheet
          title={t.pairing.unpairQuestion(leaving.deviceLabel)}
          detail={t.pairing.unpairDetail}
          onDismiss={() => setLeaving(null)}
        >
          <OnlineButton
            look="danger"
            label={t.pairing.unpair}
            busy={task.busy}
            problem={task.problem}
            onPress={() => unpair(leaving)}
          />
        </Sheet>
      )}
    </Page>
  );
}
