import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Panel, Row } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Touchable } from '@/components/touchable';
import { avatarPaints, corners, gaps, ON_PAINT } from '@/constants/tokens';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';

const GREETERS = ['fox', 'unicorn', 'panda'] as const;

export function RoleChoices(): ReactNode {
  const words = useTexts().signIn;
  const size = useIsTallScreen() ? 80 : 48;
  return (
    <>
      <Touchable
        aria-label={`${words.child}. ${words.childDetail}`}
        onPress={() => router.navigate('/pair')}
        style={styles.child}
      >
        <Row>
          {GREETERS.map((animal) => (
            <Drawing key={animal} name={animal} size={size} />
          ))}
        </Row>
        <AppText kind="title" centred style={styles.onPaint}>
          {words.child}
        </AppText>
        <AppText kind="detail" centred style={styles.onPaint}>
          {words.childDetail}
        </AppText>
      </Touchable>
      <Panel>
        <ListAction
          emblem={{ icon: 'guardian', ink: 'accent' }}
          title={words.guardian}
          detail={words.guardianDetail}
          onPress={() => router.navigate('/sign-in')}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  child: {
    alignItems: 'center',
    gap: gaps.xs,
    padding: gaps.lg,
    borderRadius: corners.hero,
    backgroundColor: avatarPaints.sun.fill,
  },
  onPaint: { color: ON_PAINT },
});
