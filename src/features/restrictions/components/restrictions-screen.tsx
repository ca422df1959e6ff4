import { allowedCategories, CATEGORIES, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { ListAction, type SwitchProps } from '@/components/list-item';
import { Notice, ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { gaps } from '@/constants/tokens';
import { Signature } from '@/features/children/components/signature';
import { CommandNotices, useUnseenCommands } from '@/features/commands/components/command-notices';
import { OverallLimits } from '@/features/limits/components/overall-limits';
import { useChildNow } from '@/features/limits/use-child-now';
import { ShopList } from '@/features/shops/components/shop-list';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';

import { RESTRICTIONS, restrictionSubject, type Restriction } from '../restriction-commands';
import { useRestrictions } from '../use-restrictions';

import { AbroadSection } from './abroad-section';
import { CategoryRow } from './category-row';

export function RestrictionsScreen({ child: stored }: { child: Child }): ReactNode {
  const { restrictions: words, commands, guardians, setup } = useTexts();
  const child = useChildNow(stored);
  // The suggestion outstays the first switch, or the rows would move under the guardian's thumb.
  const [beganWithNothing] = useState(allowedCategories(child.categories).length === 0);
  const offline = useOfflineReason();
  const { isOn, isSaving, flip, problem, sheet } = useRestrictions(child);
  const subjects = RESTRICTIONS.map((restriction) => restrictionSubject(child.id, restriction));
  const hasNews = useUnseenCommands(subjects).length > 0 || problem !== null;
  const switchFor = (restriction: Restriction): SwitchProps => ({
    on: isOn(restriction),
    busy: isSaving(restriction),
    onFlip: (allowed) => flip(restriction, allowed),
    disabled: offline !== undefined,
  });

  return (
    <Page
      title={words.titleOf(child.firstName)}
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
      {beganWithNothing && child.limits.length === 0 && (
        <Panel fill="hero">
          <ListAction
            title={setup.seeSuggestion}
            detail={setup.steps.places.detail}
            onPress={() => router.navigate(`/child/${child.id}/suggestion`)}
          />
        </Panel>
      )}
      <OverallLimits child={child} />
      <Panel gap="sm">
        {CATEGORIES.map((category) => (
          <CategoryRow key={category} child={child} category={category} {...switchFor(category)} />
        ))}
      </Panel>
      <ShopList child={child} />
      <AbroadSection child={child} {...switchFor('abroad')} />
      <Signature child={child} guardianId={child.rulesChangedBy} sentence={guardians.rulesChangedBy} />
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
