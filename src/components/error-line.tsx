import type { ComponentProps, ReactNode } from 'react';

import { useReadAloud } from '@/hooks/use-read-aloud';

import { AppText } from './app-text';
import { Row } from './layout';
import { SpeakerButton } from './speaker-button';

export function ErrorLine(text: ComponentProps<typeof AppText> & { children?: string | null }): ReactNode {
  useReadAloud(text.children);
  return (
    <Row gap="sm" style={text.centred && { justifyContent: 'center' }}>
      <AppText role="alert" kind="small" ink="danger" {...text} />
      {text.children ? <SpeakerButton says={text.children} /> : null}
    </Row>
  );
}
