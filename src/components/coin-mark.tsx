import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { palettes } from '@/constants/tokens';

const { coin, waiting, accent } = palettes.light;

export function CoinMark({ size = 32 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={coin} />
      <Circle cx={50} cy={50} r={41} fill="none" stroke={waiting} strokeOpacity={0.3} strokeWidth={3} />
      <Path
        d="M40 70V31h13a12 12 0 0 1 0 24H40"
        fill="none"
        stroke={accent}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
