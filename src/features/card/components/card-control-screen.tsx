import type { Child, GuardianCardAction } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { Signature } from '@/features/children/components/signature';
import { CommandNotices, useUnseenCommands } from '@/features/commands/components/command-notices';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';

import { cardSubject } from '../card-commands';
import { useCardActions } from '../use-card-actions';

import { CardFace } from './card-face';
import { CardPlaces } from './card-places';
import { CardProgress } from './card-progress';
import { StillSearching } from './still-searching';

const ACTION_LOOKS: Record<GuardianCardAction, Pick<Shortcut, 'icon' | 'look'>> = {
  activate: { icon: 'check', look: 'coin' },
  block: { icon: 'lock' },
  unblock: { icon: 'unlock' },
  lost: { icon: 'alert', look: 'danger' },
};

export function CardControlScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const offline = useOfflineReason();
  const { canRequest, offered, perform, busy, problem, sheet } = useCardActions(child);
  const [searching, setSearching] = useState(false);
  const subjects = [cardSubject(child.id)];
  const hasNews = useUnseenCommands(subjects).length > 0;
  const unavailable = busy ? t.common.wait : offline;
  if (searching && (unavailable ?? !offered.includes('block'))) setSearching(false);
  const actions = offered.map((action): Shortcut => ({
    ...ACTION_LOOKS[action],
    label: t.card.action[action],
    unavailable,
    onPress: () => (action === 'lost' && offered.includes('block') ? setSearching(true) : perform(action)),
  }));
  const restrictions: Shortcut = {
    icon: 'switches',
    label: t.restrictions.title,
    onPress: () => router.navigate(`/child/${child.id}/restrictions`),
  };

  return (
    <Page
      title={t.card.titleOf(child.firstName)}
      exit="back"
      footer={
        searching ? (
          <StillSearching onChoose={perform} onClose={() => setSearching(false)} />
        ) : (
          canRequest && (
            <OnlineButton
              icon="card"
              label={child.card ? t.card.requestNew : t.card.action.request}
              busy={busy}
              onPress={() => perform('request')}
            />
          )
        )
      }
    >
      <CardFace child={child} />
      {child.card && <CardProgress state={child.card.state} />}
      <Signature child={child} guardianId={child.card?.changedBy} sentence={t.guardians.cardChangedBy} />
      {hasNews ? <CommandNotices subjects={subjects} /> : <ProblemNotice problem={problem} />}
      <Shortcuts items={[...actions.slice(0, -1), restrictions, ...actions.slice(-1)]} />
      <CardPlaces child={child} />
      {sheet}
    </Page>
  );
}
