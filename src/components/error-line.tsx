import type { ComponentProps, ReactNode } from 'react';

import { useReadAloud } from '@/hooks/use-read-aloud';

import { AppText } from './app-text';

export function ErrorLine(text: ComponentProps<typeof AppText> & { children?: string | null }): ReactNode {
  useReadAloud(text.children);
  return <AppText role="alert" kind="small" ink="danger" {...text} />;
}
