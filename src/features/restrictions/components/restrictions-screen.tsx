import { CATEGORIES, type Child } from '@pataca/domain';
import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { Notice, ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { ABROAD_EMBLEM, CATEGORY_EMBLEMS } from '@/constants/icons';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';

import { restrictionName, useRestrictions, type Restriction } from '../use-restrictions';

export function RestrictionsScreen({ child }: { child: Child }): ReactNode {
  const words = useTexts().restrictions;
  const offline = useOfflineReason();
  const { isOn, flip, failure, sheet } = useRestrictions(child);
  const switchFor = (restriction: Restriction): ComponentProps<typeof ListSwitch> => ({
    title: restrictionName(restriction, words),
    on: isOn(restriction),
    onFlip: (allowed) => flip(restriction, allowed),
    disabled: offline !== undefined,
  });

  return (
    <Page title={words.title} exit="back" footer={failure && <ProblemNotice {...failure} />}>
      <AppText kind="small" ink="quiet">
        {offline ?? words.intro(child.firstName)}
      </AppText>
      <Panel gap="sm">
        {CATEGORIES.map((category) => (
          <ListSwitch
            key={category}
            emblem={CATEGORY_EMBLEMS[category]}
            detail={words.categories[category].examples}
            {...switchFor(category)}
          />
        ))}
      </Panel>
      <Panel>
        <ListSwitch emblem={ABROAD_EMBLEM} detail={words.abroadDetail} {...switchFor('abroad')} />
      </Panel>
      <Notice icon="shield" text={words.adultOnly} />
      {sheet}
    </Page>
  );
}
