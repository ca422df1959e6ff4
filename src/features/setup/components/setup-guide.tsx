import type { Child } from '@pataca/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Meter } from '@/components/meter';
import type { Emblem } from '@/constants/icons';
import { gaps } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { STEP_COUNT, stepsLeft, type SetupStep } from '../setup-steps';

const STEPS: Record<SetupStep, Emblem & { opens: (childId: string) => Href }> = {
  pair: { icon: 'device', ink: 'accent', opens: (id) => `/child/${id}/pairing-code` },
  card: { icon: 'card', ink: 'accent', opens: (id) => `/child/${id}/card` },
  cardOnItsWay: { icon: 'making', ink: 'waiting', opens: (id) => `/child/${id}/card` },
  activate: { icon: 'card', ink: 'accent', opens: (id) => `/child/${id}/card` },
  places: { icon: 'switches', ink: 'accent', opens: (id) => `/child/${id}/suggestion` },
  money: { icon: 'send', ink: 'accent', opens: (childId) => ({ pathname: '/send', params: { childId } }) },
};

/** Under a new child's tile: what is left to set up, each step opening the screen that does it. */
export function SetupGuide({ child }: { child: Child }): ReactNode {
  const words = useTexts().setup;
  const entries = usePhoneState((state) => selectEntries(state, child.id));
  const steps = stepsLeft(child, entries, useNow());
  if (steps.length === 0) return null;

  const done = STEP_COUNT - steps.length;
  return (
    <Column role="group" aria-label={words.titleOf(child.firstName)} gap="sm" style={styles.guide}>
      <Row spread>
        <AppText kind="smallStrong">{words.title}</AppText>
        <AppText kind="detail" ink="quiet">
          {words.progress(done, STEP_COUNT)}
        </AppText>
      </Row>
      <Meter label={words.progress(done, STEP_COUNT)} share={done / STEP_COUNT} />
      {steps.map((step) => {
        const { opens, ...emblem } = STEPS[step];
        return (
          <ListAction
            key={step}
            emblem={emblem}
            {...words.steps[step]}
            onPress={() => router.navigate(opens(child.id))}
          />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ guide: { paddingHorizontal: gaps.lg, paddingBottom: gaps.md } });
