import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { SMALLEST_TEXT_FOR_CHILD, textStyles, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  ink?: Ink;
  centred?: boolean;
}

export function AppText({ kind = 'body', ink = 'text', centred, style, ...text }: Props): ReactNode {
  const color = usePalette()[ink];
  const fontSize = Math.max(textStyles[kind].fontSize, useAppStatus().forChild ? SMALLEST_TEXT_FOR_CHILD : 0);
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        textStyles[kind],
        { color, fontSize, flexShrink: 1, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
