import type { ComponentProps, ReactNode } from 'react';

import type { ProblemCode } from '@/api/problem';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ProblemNotice } from '@/components/notice';

import { useOfflineReason } from '../use-offline-reason';

/** A button for an action that needs the server, under the reason why it failed or is disabled. */
export function OnlineButton({
  problem,
  disabled = false,
  barredBy,
  ...button
}: ComponentProps<typeof Button> & {
  problem?: ProblemCode | null;
  /** Why it cannot be used even online. */
  barredBy?: string;
}): ReactNode {
  const offline = useOfflineReason();
  const reason = barredBy ?? offline;
  return (
    <>
      <ProblemNotice problem={problem} />
      {reason && !problem && (
        <AppText kind="detail" ink="quiet" centred>
          {reason}
        </AppText>
      )}
      <Button {...button} disabled={disabled || reason !== undefined} />
    </>
  );
}
