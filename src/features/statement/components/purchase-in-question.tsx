import type { Entry } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Cash } from '@/components/cash';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { corners, gaps, tintOf } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { useEntryWords } from '../use-entry-words';

interface Props {
  entry: Entry;
  says: string;
  /** Purchases still to explain, this one included. */
  left: number;
}

export function PurchaseInQuestion({ entry, says, left }: Props): ReactNode {
  const { explanations, format } = useTexts();
  const now = useNow();
  const { emblem, title } = useEntryWords(entry);
  const backgroundColor = tintOf(usePalette()[emblem.ink]);
  const cents = entry.purchase?.amountCents ?? 0;

  return (
    <Animated.View entering={FadeInRight.duration(200)} style={[styles.card, { backgroundColor }]}>
      <Touchable says={says} style={styles.line}>
        <Icon name={emblem.icon} size={60} />
        <Column grow style={styles.words}>
          <AppText role="heading" kind="heading">
            {title}
          </AppText>
          <Amount size="card">{format.money(cents)}</Amount>
          <AppText kind="detail" ink="quiet">
            {format.dayAndTime(entry.occurredAt, now)}
          </AppText>
        </Column>
        {left > 1 && <Pill solid ink="quiet" label={explanations.left(left)} />}
      </Touchable>
      <Cash cents={cents} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.sm, padding: gaps.lg, borderRadius: corners.hero },
  line: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
  words: { alignItems: 'flex-start' },
});
