import { ageAt, OLDEST_AGE, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { CardStatus } from '@/features/card/components/card-status';
import { ChildLine } from '@/features/children/components/child-line';
import { CoverDebt } from '@/features/transfers/components/cover-debt';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

export function ChildTile({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const age = ageAt(child.birthDate, useNow());
  const open = child.status === 'active';
  return (
    <>
      {' '}
      <Touchable fill="card" onPress={() => router.navigate(`/child/${child.id}`)} style={styles.tile}>
        <ChildLine child={child} detail={t.children.age(age)} amount={t.format.money(child.balanceCents)} />
        <Row gap="sm" wrap>
          {open ? (
            <CardStatus card={child.card} />
          ) : (
            <Pill icon="forbidden" ink="quiet" label={t.children.closed} />
          )}
          {child.pendingRequestCount > 0 && (
            <Pill icon="hand" ink="waiting" label={t.home.pendingCount(child.pendingRequestCount)} />
          )}
        </Row>
        {open && age > OLDEST_AGE && <Notice icon="cake" text={t.children.outgrown(child.firstName, age)} />}
      </Touchable>
      <CoverDebt child={child} />
    </>
  );
}

const styles = StyleSheet.create({ tile: { gap: gaps.md, padding: gaps.lg, borderRadius: corners.card } });
