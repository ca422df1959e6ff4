import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction, ListSwitch, type SwitchProps } from '@/components/list-item';
import { Section } from '@/components/section';
import { ABROAD_EMBLEM } from '@/constants/icons';
import { useTexts } from '@/i18n/use-texts';

export function AbroadSection({ child, ...state }: SwitchProps & { child: Child }): ReactNode {
  const { restrictions: words, format } = useTexts();
  const lastDay = state.busy ? null : child.abroadUntil;
  return (
    <Section title={words.trip.title}>
      <Panel gap="sm">
        <ListSwitch
          emblem={ABROAD_EMBLEM}
          title={words.allowAbroad}
          detail={lastDay ? words.trip.until(format.date(lastDay)) : words.abroadDetail}
          {...state}
        />
        <ListAction
          emblem={{ icon: 'clock', ink: ABROAD_EMBLEM.ink }}
          title={lastDay ? words.trip.change : words.trip.plan}
          detail={words.trip.endsByItself}
          onPress={() => router.navigate(`/child/${child.id}/trip`)}
        />
      </Panel>
    </Section>
  );
}
