import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { avatarPaints, corners, gaps, ON_PAINT } from '@/constants/tokens';
import { CardStatus } from '@/features/card/components/card-status';
import { useCounting } from '@/hooks/use-counting';
import { useTexts } from '@/i18n/use-texts';

export function ChildHero({ child, label }: { child: Child; label: string }): ReactNode {
  const { format } = useTexts();
  const { fill } = avatarPaints[child.avatarColor];
  const cents = useCounting(child.balanceCents);
  return (
    <Column testID="balance" accessible gap="xs" style={[styles.hero, { backgroundColor: fill }]}>
      <AppText kind="strong" style={{ color: ON_PAINT }}>
        {label}
      </AppText>
      <Amount size="giant" style={{ color: ON_PAINT }}>
        {format.money(cents)}
      </Amount>
      <Row>
        <CardStatus card={child.card} solid />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: gaps.xl, paddingHorizontal: gaps.lg + gaps.xs, borderRadius: corners.hero },
});
