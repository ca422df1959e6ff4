import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorInView } from '@/hooks/use-error-in-view';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { AppText } from './app-text';

export function ErrorLine(text: ComponentProps<typeof AppText> & { children?: string | null }): ReactNode {
  useReadAloud(text.children);
  return (
    <View ref={useErrorInView(text.children)} collapsable={false}>
      <AppText role="alert" kind="small" ink="danger" {...text} />
    </View>
  );
}
