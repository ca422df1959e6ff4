import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { Section } from '@/components/section';
import { tintOf } from '@/constants/tokens';
import { CoverDebt } from '@/features/transfers/components/cover-debt';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { haveEqualItems, usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { newsSeen } from '@/store/seen.slice';

import { foldNews } from '../fold-news';
import { selectNeeds } from '../select-needs';

import { NeedRow } from './need-row';

const FIRST_ROWS = 3;

/** The head of the guardian's Home: all that waits for them, the most pressing first. */
export function NeedsYou(): ReactNode {
  const t = useTexts();
  const now = useNow();
  const dispatch = usePhoneDispatch();
  const backgroundColor = tintOf(usePalette().waiting);
  const [showsAll, setShowsAll] = useState(false);
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const children = usePhoneState(selectChildren);
  const needs = usePhoneState((state) => selectNeeds(state, t, now), haveEqualItems);
  const rows = foldNews(
    needs.filter(({ urgentAction }) => !urgentAction),
    unfolded,
    t,
  );
  const shown = showsAll || unfolded.length > 0 ? rows : rows.slice(0, FIRST_ROWS);
  const more = rows.length - shown.length;
  const news = needs.filter(({ isNews }) => isNews).map(({ key }) => key);
  const isEmpty = needs.length === 0 && children.every(({ balanceCents }) => balanceCents >= 0);

  return (
    <View style={isEmpty && { display: 'none' }}>
      <Section title={t.needs.title}>
        {needs.map(
          (need) =>
            need.urgentAction && (
              <Panel key={need.key} role="group" aria-label={need.title} style={{ backgroundColor }}>
                <NeedRow need={need} />
                <Button label={need.urgentAction} onPress={() => router.navigate(need.href)} />
              </Panel>
            ),
        )}
        {/* Each draws nothing without a debt, and stays mounted so that it can tell of its transfer's arrival. */}
        {children.map((child) => (
          <CoverDebt key={child.id} child={child} />
        ))}
        {rows.length > 0 && (
          <Panel role="group" aria-label={t.needs.title}>
            {shown.map((need) => (
              <NeedRow key={need.key} need={need} onUnfold={() => setUnfolded([...unfolded, need.key])} />
            ))}
            {more > 0 && <Button look="plain" label={t.needs.more(more)} onPress={() => setShowsAll(true)} />}
            {more === 0 && news.length > 1 && (
              <Button
                look="plain"
                icon="check"
                label={t.needs.allSeen}
                onPress={() => dispatch(newsSeen(news))}
              />
            )}
          </Panel>
        )}
      </Section>
    </View>
  );
}
