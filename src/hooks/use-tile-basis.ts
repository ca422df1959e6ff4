import { useWindowDimensions, type DimensionValue } from 'react-native';

/** The `flexBasis` that sets tiles three to a row, or two under large system text. */
export function useTileBasis(): DimensionValue {
  return useWindowDimensions().fontScale > 1.1 ? '45%' : '30%';
}
