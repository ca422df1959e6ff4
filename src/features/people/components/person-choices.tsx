import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Touchable } from '@/components/touchable';
import { avatarPaints, corners, gaps, ON_PAINT } from '@/constants/tokens';
import { animalOf } from '@/features/children/animal-of';
import { selectOwnName } from '@/features/session/person';
import { useTexts } from '@/i18n/use-texts';
import { selectOwnAccount } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

const TITLE_LETTER_WIDTH = 18;

export function ChildSeat({ width, onPress }: { width: number; onPress: () => void }): ReactNode {
  const t = useTexts();
  const child = usePhoneState(selectOwnAccount);
  const name = child?.firstName ?? t.people.roles.child;
  return (
    <Touchable
      aria-label={name}
      onPress={onPress}
      style={[styles.tile, { width, backgroundColor: avatarPaints[child?.avatarColor ?? 'sun'].fill }]}
    >
      <Drawing name={child ? animalOf(child) : 'hello'} size={width * 0.62} />
      <AppText
        kind={name.length * TITLE_LETTER_WIDTH < width ? 'title' : 'strong'}
        centred
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function GuardianSeat({ onPress }: { onPress: () => void }): ReactNode {
  const role = useTexts().people.roles.guardian;
  const name = usePhoneState(selectOwnName);
  return (
    <Panel>
      <ListAction
        emblem={{ icon: 'guardian', ink: 'accent' }}
        title={name ?? role}
        detail={name && role}
        trailing={<Icon name="lock" ink="quiet" />}
        onPress={onPress}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gaps.sm,
    paddingVertical: gaps.xl,
    paddingHorizontal: gaps.sm,
    borderRadius: corners.hero,
  },
  name: { color: ON_PAINT, alignSelf: 'stretch' },
});
