import { useWindowDimensions } from 'react-native';

import { gaps, READABLE_WIDTH } from '@/constants/tokens';

/** The room on each side that keeps content at a readable width. It is zero on a phone. */
export function useSideMargin(): number {
  return Math.max(0, useWindowDimensions().width - READABLE_WIDTH) / 2;
}

/** The width of a card that spans the page. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, READABLE_WIDTH) - 2 * gaps.lg;
}
