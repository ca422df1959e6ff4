import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { DrawingName } from '@/constants/drawings';
import { corners, gaps, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useScaledWidth } from '@/hooks/use-scaled-width';
import { useContentWidth } from '@/hooks/use-side-margin';
import type { Sentences } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';

import { AppText } from './app-text';
import { captionMargin } from './caption-margin';
import { Drawing } from './drawing';
import { Touchable } from './touchable';

interface Props {
  name: DrawingName;
  /** In place of the picture's own name. */
  label?: string;
  says?: Sentences;
  onPress?: () => void;
  /** Makes it one option among several. */
  chosen?: boolean;
  disabled?: boolean;
  fill?: Ink;
  size?: number;
}

/** A picture over its name, which an early reader hears on tapping it. */
export function PictureTile({
  name,
  label,
  chosen,
  fill = 'card',
  size = 48,
  ...touchable
}: Props): ReactNode {
  const { names } = useTexts().pictures;
  const borderColor = usePalette()[chosen ? 'accent' : fill];
  const caption = label ?? names[name];
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={caption}
      aria-checked={chosen}
      says={caption}
      fill={chosen ? 'hero' : fill}
      style={[styles.tile, { borderColor }]}
      {...touchable}
    >
      <Drawing name={name} size={size} />
      <AppText
        kind="smallStrong"
        ink={chosen ? 'accent' : 'text'}
        centred
        maxFontSizeMultiplier={1.5}
        style={captionMargin(caption)}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

interface GridProps extends Omit<ViewProps, 'children'> {
  narrowest?: number;
  mostColumns?: number;
  /** A function is told the number of columns, so that it can fill whole rows. */
  children: ReactNode | ((columns: number) => ReactNode);
}

/** How many tiles fit across a grid. Until it is measured, it is taken to be as wide as the page. */
export function useColumns(narrowest: number, measured?: number): number {
  const acrossPage = useContentWidth() + gaps.sm;
  return Math.max(2, Math.floor((measured ?? acrossPage) / (useScaledWidth(narrowest) + gaps.sm)));
}

/** Sets its children in equal columns, as many as fit: three tiles on a phone, more on a tablet. */
export function TileGrid({
  narrowest = 90,
  mostColumns = Infinity,
  children,
  ...view
}: GridProps): ReactNode {
  const [width, setWidth] = useState<number>();
  const columns = Math.min(useColumns(narrowest, width), mostColumns);
  return (
    <View
      {...view}
      style={styles.grid}
      // A screen that is covered measures as zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {Children.map(
        typeof children === 'function' ? children(columns) : children,
        (tile) => tile && <View style={[styles.cell, { width: `${99.99 / columns}%` }]}>{tile}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: gaps.xs,
    paddingVertical: gaps.sm,
    borderWidth: 2,
    borderRadius: corners.hero,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -gaps.xs },
  cell: { padding: gaps.xs },
});
