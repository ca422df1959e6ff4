import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CoinMark } from '@/components/coin-mark';
import { Drawing } from '@/components/drawing';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { avatarPaints, corners, gaps, GLEAM, ON_PAINT } from '@/constants/tokens';
import { animalOf } from '@/features/children/animal-of';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { cardEmblem } from '../card-emblems';
import { cardStory } from '../card-story';

/** The card drawn in the child's colour, over a line on what its state means. */
export function CardFace({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const palette = usePalette();
  const { forChild } = useAppStatus();
  const { card, avatarColor } = child;
  const meaningOf = (state: keyof typeof t.card.forGuardian): string =>
    forChild ? cardStory(child, t) : t.card.forGuardian[state];
  if (!card) return <Spotlight icon="card" title={t.card.status.none} detail={meaningOf('none')} />;

  const { state, last4, nameOnCard } = card;
  const emblem = cardEmblem(state, forChild);
  const [fill, color] =
    state === 'cancelled' ? [palette.track, palette.text] : [avatarPaints[avatarColor].fill, ON_PAINT];
  const sentence = [t.card.status[state], nameOnCard, last4 && t.card.endingIn(last4)]
    .filter(Boolean)
    .join(', ');
  return (
    <>
      <View accessible role="img" aria-label={sentence} style={[styles.face, { backgroundColor: fill }]}>
        <View style={[styles.sun, state !== 'active' && styles.faded]}>
          <Drawing name={animalOf(child)} size={92} />
        </View>
        <Row gap="sm">
          <CoinMark />
          <AppText kind="heading" style={{ color }}>
            {t.common.appName}
          </AppText>
          <Icon name="contactless" color={color} />
        </Row>
        <Column gap="sm">
          <AppText kind="key" style={{ color }}>
            •••• {last4 ?? '••••'}
          </AppText>
          <Row spread>
            <AppText kind="figure" style={{ color }}>
              {nameOnCard}
            </AppText>
            <Pill {...emblem} label={t.card.state[state]} solid />
          </Row>
        </Column>
      </View>
      {state !== 'active' &&
        (forChild ? (
          <Spotlight {...emblem} title={t.card.status[state]} detail={meaningOf(state)} />
        ) : (
          <Notice {...emblem} text={meaningOf(state)} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    minHeight: 208,
    justifyContent: 'space-between',
    gap: gaps.lg,
    padding: gaps.xl,
    borderRadius: corners.hero,
    overflow: 'hidden',
  },
  faded: { opacity: 0.5 },
  sun: {
    position: 'absolute',
    top: -56,
    right: -56,
    paddingTop: 70,
    paddingRight: 70,
    padding: 36,
    backgroundColor: GLEAM,
    borderRadius: corners.round,
  },
});
