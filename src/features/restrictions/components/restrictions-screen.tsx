import { CATEGORIES, type Child } from '@pataca/domain';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { Notice, ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { ABROAD_EMBLEM, CATEGORY_EMBLEMS } from '@/constants/icons';
import { gaps } from '@/constants/tokens';
import { CommandNotices, useUnseenCommands } from '@/features/commands/components/command-notices';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';

import { RESTRICTIONS, restrictionSubject, type Restriction } from '../restriction-commands';
import { useRestrictions } from '../use-restrictions';

export function RestrictionsScreen({ child }: { child: Child }): ReactNode {
  const { restrictions: words, commands } = useTexts();
  const offline = useOfflineReason();
  const { isOn, isSaving, flip, problem, sheet } = useRestrictions(child);
  const subjects = RESTRICTIONS.map((restriction) => restrictionSubject(child.id, restriction));
  const hasNews = useUnseenCommands(subjects).length > 0 || problem !== null;
  const switchFor = (restriction: Restriction): Omit<ComponentProps<typeof ListSwitch>, 'title'> => ({
    on: isOn(restriction),
    busy: isSaving(restriction),
    onFlip: (allowed) => flip(restriction, allowed),
    disabled: offline !== undefined,
  });

  return (
    <Page
      title={words.title}
      exit="back"
      action={
        RESTRICTIONS.some(isSaving) && (
          <AppText role="status" kind="detail" ink="quiet" style={styles.saving}>
            {commands.stage.sending}
          </AppText>
        )
      }
      footer={
        hasNews && (
          <ScrollView tabIndex={0} style={styles.news} contentContainerStyle={styles.notices}>
            <ProblemNotice problem={problem} />
            <CommandNotices subjects={subjects} />
          </ScrollView>
        )
      }
    >
      <AppText kind="small" ink="quiet">
        {offline ?? words.intro(child.firstName)}
      </AppText>
      <Panel gap="sm">
        {CATEGORIES.map((category) => (
          <ListSwitch
            key={category}
            emblem={CATEGORY_EMBLEMS[category]}
            title={words.categories[category].name}
            detail={words.categories[category].examples}
            {...switchFor(category)}
          />
        ))}
      </Panel>
      <Panel>
        <ListSwitch
          emblem={ABROAD_EMBLEM}
          title={words.allowAbroad}
          detail={words.abroadDetail}
          {...switchFor('abroad')}
        />
      </Panel>
      <Notice icon="shield" text={words.adultOnly} />
      {sheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  saving: { marginRight: gaps.md },
  news: { maxHeight: 200 },
  notices: { gap: gaps.sm },
});
