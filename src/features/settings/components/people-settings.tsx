import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Section } from '@/components/section';
import { useLeaveSeat } from '@/features/people/use-leave-seat';
import { useTexts } from '@/i18n/use-texts';

export function PeopleSettings(): ReactNode {
  const words = useTexts().people;
  const leaveSeat = useLeaveSeat();
  return (
    <Section title={words.thisDevice}>
      <Panel>
        <ListAction
          emblem={{ icon: 'people', ink: 'accent' }}
          title={words.add}
          detail={words.addDetail}
          onPress={() => leaveSeat({})}
        />
      </Panel>
    </Section>
  );
}
