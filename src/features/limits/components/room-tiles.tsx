import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Cash } from '@/components/cash';
import { Drawing } from '@/components/drawing';
import { Panel } from '@/components/layout';
import { Sayable } from '@/components/sayable';
import { corners, gaps } from '@/constants/tokens';

import type { ShownRoom } from '../use-rooms';

const PICTURE = 44;

/** What the child can still spend, place by place. An early reader also sees it in notes and coins. */
export function RoomTiles({ rooms }: { rooms: ShownRoom[] }): ReactNode {
  if (rooms.length === 0) return null;
  return (
    <Panel style={styles.panel}>
      {rooms.map(({ picture, sentence, cents }) => (
        <View key={picture}>
          <Sayable says={sentence} style={styles.room}>
            <View style={cents === 0 && styles.faded}>
              <Drawing name={picture} size={PICTURE} />
            </View>
            <AppText kind="strong" style={styles.sentence}>
              {sentence}
            </AppText>
            {cents === 0 && <Drawing name="waiting" size={32} />}
          </Sayable>
          <Cash cents={cents} indent={PICTURE + gaps.md} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: gaps.md, borderRadius: corners.hero },
  room: { flexDirection: 'row', alignItems: 'center', gap: gaps.md },
  sentence: { flex: 1 },
  faded: { opacity: 0.5 },
});
