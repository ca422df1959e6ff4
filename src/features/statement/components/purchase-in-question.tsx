import { priceOf, type Entry } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Cash } from '@/components/cash';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { TintedCard } from '@/components/tinted-card';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import { usePictureLayout } from '@/features/explanations/use-picture-layout';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useNow } from '@/hooks/use-now';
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
  const tall = useIsTallScreen();
  const { size } = usePictureLayout();
  const cents = entry.purchase ? priceOf(entry.purchase) : 0;

  return (
    <Animated.View entering={FadeInRight.duration(200)}>
      <TintedCard ink={emblem.ink}>
        <Touchable says={says} style={styles.line}>
          <Icon name={emblem.icon} size={tall ? (size * 4) / 3 : size} />
          <Column grow>
            <AppText role="heading" kind="heading">
              {title}
            </AppText>
            <Amount size="card">{format.money(cents)}</Amount>
            <Row spread gap="sm">
              <AppText kind="detail" ink="quiet">
                {format.dayAndTime(entry.occurredAt, now)}
              </AppText>
              {left > 1 && <Pill solid ink="quiet" label={explanations.left(left)} />}
            </Row>
          </Column>
        </Touchable>
        {tall && <Cash cents={cents} />}
      </TintedCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
});
