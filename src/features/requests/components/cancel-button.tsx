import type { ReactNode } from 'react';

import { AskFirstButton } from '@/components/ask-first-button';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { cancelRequest } from '../request.service';
import { isWaiting, type ShownRequest } from '../shown-request';

export function CancelButton({
  request,
  iconOnly,
}: {
  request: ShownRequest;
  iconOnly?: boolean;
}): ReactNode {
  const words = useTexts().requests;
  const dispatch = usePhoneDispatch();
  if (!isWaiting(request)) return null;
  return (
    <AskFirstButton
      iconOnly={iconOnly}
      words={words.cancel}
      act={() => dispatch(cancelRequest(request.id))}
    />
  );
}
