import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { corners, gaps } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

/** A button, a meter and a timer: a clip playing, or one being recorded. */
export function SoundBar({
  seconds,
  children,
  ...meter
}: ComponentProps<typeof Meter> & { seconds: number; children: ReactNode }): ReactNode {
  const t = useTexts();
  const backgroundColor = usePalette().background;
  return (
    <Row style={[styles.bar, { backgroundColor }]}>
      {children}
      <Column grow>
        <Meter {...meter} />
      </Column>
      <AppText kind="figure">{t.format.minutesAndSeconds(seconds)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: gaps.xs, paddingRight: gaps.lg, borderRadius: corners.round },
});
