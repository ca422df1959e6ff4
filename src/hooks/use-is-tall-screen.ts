import { useState } from 'react';
import { Dimensions } from 'react-native';

const TALL_SCREEN = 760;

/** Read once, so that a keyboard which shrinks the window rearranges nothing. */
export function useIsTallScreen(leastHeight = TALL_SCREEN): boolean {
  return useState(() => Dimensions.get('window').height >= leastHeight)[0];
}
