import type { Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Row } from '@/components/layout';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';

import { explanationOf } from '../explanation.selectors';
import { gistOf, signsOf } from '../gist';

/** What the child said of a purchase, in one line. */
export function ExplanationGist({ entry }: { entry: Entry }): ReactNode {
  const t = useTexts();
  const { said } = explanationOf(entry, usePhoneState(selectQueue));
  if (!said) return null;
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      {signsOf(said).map((sign) => (
        <Drawing key={sign} name={sign} size={22} />
      ))}
      <AppText kind="detail" numberOfLines={2}>
        {gistOf(said, t)}
      </AppText>
    </Row>
  );
}
