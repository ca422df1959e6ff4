import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { useTexts } from '@/i18n/use-texts';

export function GuardianLinks(): ReactNode {
  const t = useTexts();
  const links = [
    ['/help', 'info', t.help.title],
    ['/my-phones', 'device', t.myPhones.title],
    ['/join', 'mail', t.guardians.join],
  ] as const;
  return (
    <Panel gap="xs">
      {links.map(([href, icon, title]) => (
        <ListAction
          key={href}
          emblem={{ icon, ink: 'accent' }}
          title={title}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Panel>
  );
}
