import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Row } from '@/components/layout';
import { useTexts } from '@/i18n/use-texts';

import type { Said } from '../explanation.selectors';

/** The picture that a child chose, beside their words or its name. */
export function PicturedWords({ text, picture }: Pick<Said, 'text' | 'picture'>): ReactNode {
  const { names } = useTexts().pictures;
  const words = text ?? (picture && names[picture]);
  if (!words) return null;
  return (
    <Row>
      {picture && <Drawing name={picture} />}
      <AppText>{words}</AppText>
    </Row>
  );
}
