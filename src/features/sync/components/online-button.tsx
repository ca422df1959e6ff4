import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';

import { useOfflineReason } from '../use-offline-reason';

/** A button for an action that needs the server, under the reason why it failed or is disabled. */
export function OnlineButton({
  disabled = false,
  barredBy,
  ...button
}: ComponentProps<typeof Button> & {
  /** Why it cannot be used even online. */
  barredBy?: string;
}): ReactNode {
  const offline = useOfflineReason();
  const reason = barredBy ?? offline;
  return (
    <>
      {reason && !button.problem && (
        <AppText kind="detail" ink="quiet" centred>
          {reason}
        </AppText>
      )}
      <Button {...button} disabled={disabled || reason !== undefined} />
    </>
  );
}
