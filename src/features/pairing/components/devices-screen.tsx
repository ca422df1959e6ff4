import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';

import { listDevices } from '../pairing.service';

import { DeviceCard } from './device-card';

export function DevicesScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const devices = useFetched(listDevices(child.id), child.id, child.revision);
  const [unpairedIds, setUnpairedIds] = useState<string[]>([]);
  const paired = devices.data?.filter(({ id }) => !unpairedIds.includes(id));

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
      {!paired && <Awaiting heights={[136]} problem={devices.problem} onRetry={devices.retry} />}
      {paired?.length === 0 && (
        <Spotlight
          icon="device"
          title={t.pairing.noDevices}
          detail={t.pairing.noDevicesDetail(child.firstName)}
        />
      )}
      {paired?.map((device) => (
        <DeviceCard
          key={device.id}
          childId={child.id}
          device={device}
          onUnpaired={() => setUnpairedIds((ids) => [...ids, device.id])}
        />
      ))}
    </Page>
  );
}
