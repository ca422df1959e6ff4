import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Panel, Row } from '@/components/layout';
import { useTexts } from '@/i18n/use-texts';

/** The text that a guardian consents to. */
export function WhatIsKept({ children }: { children?: ReactNode }): ReactNode {
  const { kept } = useTexts().privacy;
  return (
    <Panel fill="hero" gap="sm">
      <Row gap="sm">
        <Icon name="shield" ink="accent" />
        <AppText kind="strong">{kept.title}</AppText>
      </Row>
      <AppText kind="small">{kept.text}</AppText>
      {children}
    </Panel>
  );
}
