import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppStatus } from '@/hooks/use-app-status';
import { joinSentences, type Sentences } from '@/hooks/use-speech';

import { Touchable } from './touchable';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  says: Sentences;
}

/** Something to look at, which an early reader can also tap to hear. */
export function Sayable({ says, ...view }: Props): ReactNode {
  const label = joinSentences(says);
  return useAppStatus().earlyReader ? (
    <Touchable aria-label={label} says={says} {...view} />
  ) : (
    <View accessible role="img" aria-label={label} {...view} />
  );
}
