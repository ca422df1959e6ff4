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
import { Avatar } from '@/features/children/components/avatar';
import { shownCentsOf } from '@/features/children/money-facts';
import { useAppStatus } from '@/hooks/use-app-status';
import { useCounting } from '@/hooks/use-counting';
import { useTexts } from '@/i18n/use-texts';

/** What can be spent, on the child's colour, with their savings beside it and a line of notes and coins under it. */
export function ChildHero({ child }: { child: Child }): ReactNode {
  const { goals, format } = useTexts();
  const { earlyReader } = useAppStatus();
  const shownCents = shownCentsOf(child, earlyReader);
  const cents = useCounting(shownCents);
  const label = goals.toSpend;
  const saved = goals.saved(format.money(child.savedCents));

  return (
    <Column testID="balance" style={[styles.hero, { backgroundColor: avatarPaints[child.avatarColor].fill }]}>
      <Sayable says={[`${label}: ${format.money(shownCents)}`, child.savedCents > 0 && saved]}>
        <Row spread gap="sm" style={styles.head}>
          <AppText kind="strong" style={styles.ink}>
            {label}
          </AppText>
          {child.savedCents > 0 && (
            <Pill
              solid
              icon="piggy"
              ink="text"
              label={earlyReader ? format.money(child.savedCents) : saved}
            />
          )}
        </Row>
        <Amount size="giant" style={styles.ink}>
          {format.money(cents)}
        </Amount>
      </Sayable>
      <Cash cents={shownCents} />
      {child.balanceCents === 0 && (
        <View style={styles.animal}>
          <Avatar child={child} size={84} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: gaps.md, paddingHorizontal: gaps.lg, borderRadius: corners.hero + gaps.xs },
  animal: { position: 'absolute', top: gaps.lg, right: gaps.lg, pointerEvents: 'none' },
  // Savings that don't fit beside the label go above it, never between it and its amount.
  head: { flexWrap: 'wrap-reverse' },
  ink: { color: ON_PAINT },
});
