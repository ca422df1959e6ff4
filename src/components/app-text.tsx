import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { childTextStyles, textStyles, type Ink } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  ink?: Ink;
  centred?: boolean;
}

export function AppText({ kind = 'body', ink = 'text', centred, style, ...text }: Props): ReactNode {
  const color = usePalette()[ink];
  const type = useAppStatus().forChild ? childTextStyles : textStyles;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        type[kind],
        { color, flexShrink: 1, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
