import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Cash } from '@/components/cash';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Sayable } from '@/components/sayable';
import { avatarPaints, corners, gaps, ON_PAINT } from '@/constants/tokens';
import { CardStatus } from '@/features/card/components/card-status';
import { Avatar } from '@/features/children/components/avatar';
import { shownCentsOf } from '@/features/children/money-facts';
import { useAppStatus } from '@/hooks/use-app-status';
import { useCounting } from '@/hooks/use-counting';
import { useTexts } from '@/i18n/use-texts';

/** What can be spent, on the child's colour. Under it stand their animal or, for an early reader, the notes and coins. */
export function ChildHero({ child }: { child: Child }): ReactNode {
  const { home, goals, format } = useTexts();
  const { earlyReader } = useAppStatus();
  const shownCents = shownCentsOf(child, earlyReader);
  const cents = useCounting(shownCents);
  const showsCash = earlyReader && shownCents > 0;
  const label = child.savedCents > 0 ? goals.toSpend : home.balance;
  const saved = goals.saved(format.money(child.savedCents));
  const savings = child.savedCents > 0 && (
    <Sayable says={saved}>
      <Pill solid icon="piggy" ink="text" label={saved} />
    </Sayable>
  );
  const status = <CardStatus card={child.card} solid />;

  return (
    <Column testID="balance" style={[styles.hero, { backgroundColor: avatarPaints[child.avatarColor].fill }]}>
      <Row spread gap="sm">
        <AppText aria-hidden kind="strong" style={styles.ink}>
          {label}
        </AppText>
        {showsCash && status}
      </Row>
      <Sayable says={`${label}: ${format.money(shownCents)}`}>
        <Amount size="giant" style={styles.ink}>
          {format.money(cents)}
        </Amount>
      </Sayable>
      {showsCash ? (
        <>
          <Cash cents={shownCents} />
          <Row>{savings}</Row>
        </>
      ) : (
        <Row gap="sm" wrap style={styles.foot}>
          {savings}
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
