import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corners, gaps } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useScaledWidth } from '@/hooks/use-scaled-width';

import { AppText } from './app-text';
import { Row } from './layout';
import { Sayable } from './sayable';

export const FACT_PICTURE = 30;

interface Props {
  words: string;
  says?: string;
  /** The pictures. */
  children: ReactNode;
}

/** A short sentence under its pictures, or beside them when it has a wrapping row to itself. */
export function FactTile({ words, says = words, children }: Props): ReactNode {
  const look = { backgroundColor: usePalette().card, flexBasis: useScaledWidth(136) };
  return (
    <Sayable says={says} style={[styles.tile, look]}>
      <Row gap="none" style={styles.shrinks}>
        {children}
      </Row>
      <AppText kind="smallStrong" style={styles.shrinks}>
        {words}
      </AppText>
    </Sayable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignItems: 'center',
    alignContent: 'flex-start',
    columnGap: gaps.md,
    paddingVertical: gaps.md - 2,
    paddingHorizontal: gaps.lg,
    borderRadius: corners.hero,
  },
  shrinks: { flexShrink: 1 },
});
