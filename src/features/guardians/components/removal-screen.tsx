import type { Child } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Spotlight } from '@/components/spotlight';
import { useHoldersOnly } from '@/features/children/holder';
import { useCommand } from '@/features/commands/use-command';
import { listDevices } from '@/features/pairing/pairing.service';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack } from '@/hooks/go-back';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { leaveChild, removeGuardian } from '../guardian-commands';

/** Says what ends with a guardian, before they are removed or leave. */
export function RemovalScreen({ child }: { child: Child }): ReactNode {
  const { guardians: words, common, format } = useTexts();
  const { guardianId } = useLocalSearchParams<{ guardianId: string }>();
  const command = useCommand();
  const holdersOnly = useHoldersOnly(child);
  const isSelf = usePhoneState(({ family }) => family.guardian?.id === guardianId);
  const devices = useFetched(listDevices(child.id), child.id, child.revision).data;
  const guardian = child.guardians.find(({ id }) => id === guardianId);
  if (!guardian)
    return (
      <Page title={words.title} exit="back" footer={<Button label={common.done} onPress={goBack} />}>
        <Spotlight icon="check" title={words.removed} />
      </Page>
    );

  const { ends } = words;
  const title = `${isSelf ? words.command.leave(child.firstName) : words.command.remove(guardian.nickname, child.firstName)}?`;
  const removal = isSelf ? leaveChild(child.id, guardianId) : removeGuardian(child.id, guardian);
  const endings = [
    ['show', [ends.access]],
    [
      'repeat',
      child.allowances
        .filter((each) => each.guardianId === guardianId)
        .map(({ amountCents }) => ends.allowance(format.money(amountCents))),
    ],
    [
      'bonus',
      child.goals.filter((each) => each.bonusGuardianId === guardianId).map(({ name }) => ends.bonus(name)),
    ],
    [
      'device',
      devices
        ?.filter(({ pairedBy }) => pairedBy === guardianId)
        .map(({ deviceLabel }) => ends.device(deviceLabel)) ?? [ends.anyDevices],
    ],
  ] as const;

  return (
    <Page
      title={words.title}
      exit="back"
      footer={
        <OnlineButton
          look="danger"
          label={isSelf ? words.leave : words.remove}
          barredBy={isSelf ? undefined : holdersOnly}
          {...command.button}
          onPress={() => void command.send(removal, { confirm: true })}
        />
      }
    >
      <Spotlight icon="signOut" ink="danger" title={title} detail={words.stays} />
      <Section title={ends.title}>
        <Panel>
          {endings.map(([icon, lines]) =>
            lines.map((line, place) => (
              <ListItem key={`${icon} ${place}`} emblem={{ icon, ink: 'quiet' }} title={line} />
            )),
          )}
        </Panel>
      </Section>
      {command.sheet}
    </Page>
  );
}
