import type { TextStyle } from 'react-native';

import { gaps } from '@/constants/tokens';

/** Keeps a caption off its tile's edges. A single word can't wrap, so it keeps the whole width. */
export function captionMargin(caption: string): TextStyle {
  return { paddingHorizontal: caption.includes(' ') ? gaps.xs : 0 };
}
