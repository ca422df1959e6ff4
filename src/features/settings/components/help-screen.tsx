import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Facts } from '@/components/facts';
import { Icon } from '@/components/icon';
import { Column, Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { APP_VERSION } from '@/constants/app-version';
import { WhatIsKept } from '@/features/children/components/what-is-kept';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

const TOPICS = [
  ['decline', 'forbidden'],
  ['lostCard', 'card'],
  ['strangeCharge', 'alert'],
  ['forgottenPin', 'keypad'],
  ['thirteen', 'cake'],
] as const;

export function HelpScreen(): ReactNode {
  const { help } = useTexts();
  const bankContact = usePhoneState(({ family }) => family.bankContact);
  const [open, setOpen] = useState<string>();

  return (
    <Page title={help.title} exit="back">
      <Panel gap="sm">
        {TOPICS.map(([topic, icon]) => (
          <Column key={topic} gap="sm">
            <ListAction
              aria-expanded={topic === open}
              emblem={{ icon, ink: 'accent' }}
              title={help[topic].question}
              trailing={<Icon name={topic === open ? 'close' : 'down'} ink="quiet" />}
              onPress={() => setOpen(topic === open ? undefined : topic)}
            />
            {topic === open && <AppText kind="small">{help[topic].answer}</AppText>}
          </Column>
        ))}
      </Panel>
      <Section title={help.contact}>
        <Panel>
          <AppText selectable dataDetectorType="all">
            {bankContact ?? help.usualContact}
          </AppText>
        </Panel>
      </Section>
      <Section title={help.privacy}>
        <WhatIsKept>
          <AppText kind="small">{help.privacyMore}</AppText>
        </WhatIsKept>
      </Section>
      <Section title={help.about}>
        <Facts facts={[[help.version, APP_VERSION]]} />
        <AppText kind="detail" ink="quiet">
          {help.credits}
        </AppText>
      </Section>
    </Page>
  );
}
