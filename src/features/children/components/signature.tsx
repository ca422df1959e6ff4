import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { useTexts } from '@/i18n/use-texts';

import { signerOf } from '../nickname-of';

interface Props {
  child: Child;
  guardianId: string | null | undefined;
  sentence: (nickname: string) => string;
}

/** Says which guardian did something, when it could have been another. */
export function Signature({ child, guardianId, sentence }: Props): ReactNode {
  const signer = signerOf(child, useTexts(), guardianId);
  if (!signer) return null;
  return (
    <AppText kind="small" ink="quiet">
      {sentence(signer)}
    </AppText>
  );
}
