import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Cash } from '@/components/cash';
import { Column, Row } from '@/components/layout';
import { Sayable } from '@/components/sayable';
import { avatarPaints, corners, gaps, ON_PAINT } from '@/constants/tokens';
import { CardStatus } from '@/features/card/components/card-status';
import { Avatar } from '@/features/children/components/avatar';
import { useAppStatus } from '@/hooks/use-app-status';
import { useCounting } from '@/hooks/use-counting';
import { useTexts } from '@/i18n/use-texts';

/** The balance on the child's colour. Under it stand their animal or, for an early reader, the notes and coins. */
export function ChildHero({ child }: { child: Child }): ReactNode {
  const { home, format } = useTexts();
  const { earlyReader } = useAppStatus();
  // An early reader would overlook a minus sign, and take a debt for money to spend.
  const shownCents = earlyReader ? Math.max(0, child.balanceCents) : child.balanceCents;
  const cents = useCounting(shownCents);
  const showsCash = earlyReader && child.balanceCents > 0;
  const status = <CardStatus card={child.card} solid />;

  return (
    <Column testID="balance" style={[styles.hero, { backgroundColor: avatarPaints[child.avatarColor].fill }]}>
      <Row spread gap="sm">
        <AppText aria-hidden kind="strong" style={styles.ink}>
          {home.balance}
        </AppText>
        {showsCash && status}
      </Row>
      <Sayable says={`${home.balance}: ${format.money(shownCents)}`}>
        <Amount size="giant" style={styles.ink}>
          {format.money(cents)}
        </Amount>
      </Sayable>
      {showsCash ? (
        <Cash cents={child.balanceCents} />
      ) : (
        <Row style={styles.foot}>
          {status}
          <View style={styles.animal}>
            <Avatar child={child} size={ANIMAL} />
          </View>
        </Row>
      )}
    </Column>
  );
}

const ANIMAL = 72;

const styles = StyleSheet.create({
  hero: { padding: gaps.lg + 2, borderRadius: corners.hero + gaps.xs },
  ink: { color: ON_PAINT },
  foot: { marginTop: gaps.xl, paddingRight: ANIMAL },
  animal: { position: 'absolute', right: -gaps.sm, bottom: -gaps.sm },
});
