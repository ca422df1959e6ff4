import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Glyph } from '@/constants/icons';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Row } from './layout';

interface Props {
  label: string;
  ink: Ink;
  icon?: Glyph;
  /** For standing on a child's colour, where a tint would lose its contrast. */
  solid?: boolean;
}

export function Pill({ label, ink, icon, solid }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Row
      gap="xs"
      style={[
        styles.pill,
        icon && styles.roomy,
        { backgroundColor: solid ? palette.card : tintOf(palette[ink]) },
      ]}
    >
      {icon && <Icon name={icon} ink={ink} size={16} />}
      <AppText kind="tag" ink={ink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: gaps.sm, borderRadius: corners.card },
  roomy: { paddingVertical: gaps.xs, paddingRight: gaps.md },
});
