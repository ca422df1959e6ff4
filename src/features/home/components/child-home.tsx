import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { Shortcuts } from '@/components/shortcuts';
import { CommandNotices } from '@/features/commands/components/command-notices';
import { PlaceGrid } from '@/features/restrictions/components/place-grid';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { useRefresher } from '@/features/sync/use-refresher';
import { useTexts } from '@/i18n/use-texts';

import { ChildHero } from './child-hero';
import { ExplainPrompt } from './explain-prompt';

const LATEST_ENTRIES = 3;

export function ChildHome({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  return (
    <Page
      title={t.home.greeting(child.firstName)}
      action={
        <IconButton
          icon="settings"
          label={t.settings.title}
          onPress={() => router.navigate('/my-settings')}
        />
      }
      refreshControl={refresher}
    >
      <CommandNotices />
      <ChildHero child={child} label={t.home.youHave} />
      <Shortcuts
        items={[
          { icon: 'hand', look: 'coin', label: t.requests.ask, onPress: () => router.navigate('/ask') },
          { icon: 'statement', label: t.statement.title, onPress: () => router.navigate('/statement') },
        ]}
      />
      <ExplainPrompt child={child} />
      <PlaceGrid child={child} allowed />
      <LatestEntries childId={child.id} count={LATEST_ENTRIES} />
    </Page>
  );
}
