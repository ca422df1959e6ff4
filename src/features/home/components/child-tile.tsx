import { ageAt, OLDEST_AGE, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Column, Panel, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { gaps, TOUCH_TARGET } from '@/constants/tokens';
import { allowanceGlance } from '@/features/allowances/describe-allowance';
import { CardStatus } from '@/features/card/components/card-status';
import { ChildLine } from '@/features/children/components/child-line';
import { SetupGuide } from '@/features/setup/components/setup-guide';
import { useNow } from '@/hooks/use-now';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { newsSeen, selectIsSeen } from '@/store/seen.slice';

export function ChildTile({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const age = ageAt(child.birthDate, now);
  const open = child.status === 'active';
  const dispatch = usePhoneDispatch();
  const ageNotice = `outgrown ${child.id}`;
  const dismissed = usePhoneState((state) => selectIsSeen(state, ageNotice));
  const details = [
    allowanceGlance(child, now, t) ?? t.children.age(age),
    child.savedCents > 0 && t.goals.saved(t.format.roundMoney(child.savedCents)),
  ];
  return (
    <Panel gap="none" style={styles.tile}>
      <View>
        <Touchable onPress={() => router.navigate(`/child/${child.id}`)} style={styles.account}>
          <ChildLine
            child={child}
            detail={child.erasedAt ? t.privacy.erased.everything : dotted(details)}
            amount={t.format.money(child.availableCents)}
          />
          <Row gap="sm" wrap style={styles.pills}>
            {open ? (
              <CardStatus card={child.card} />
            ) : (
              <Pill icon="forbidden" ink="quiet" label={t.children.closed} />
            )}
            {child.pendingRequestCount > 0 && (
              <Pill icon="hand" ink="waiting" label={t.home.pendingCount(child.pendingRequestCount)} />
            )}
          </Row>
        </Touchable>
        {open && (
          <View style={styles.send}>
            <IconButton
              icon="send"
              ink="accent"
              label={t.home.sendTo(child.firstName)}
              onPress={() => router.navigate({ pathname: '/send', params: { childId: child.id } })}
            />
          </View>
        )}
      </View>
      {open && age > OLDEST_AGE && !dismissed && (
        <Column style={styles.notice}>
          <Notice
            icon="cake"
            text={t.children.outgrown(child.firstName, age)}
            onDismiss={() => dispatch(newsSeen([ageNotice]))}
          />
        </Column>
      )}
      <SetupGuide child={child} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0 },
  account: { gap: gaps.md, padding: gaps.lg },
  pills: { paddingRight: TOUCH_TARGET },
  send: { position: 'absolute', right: gaps.xs, bottom: gaps.xs },
  notice: { padding: gaps.lg, paddingTop: 0 },
});
