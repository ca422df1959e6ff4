import { useWindowDimensions } from 'react-native';

/** A width that holds words, and so grows with the system's text size. */
export function useScaledWidth(points: number): number {
  return points * Math.max(1, useWindowDimensions().fontScale);
}
