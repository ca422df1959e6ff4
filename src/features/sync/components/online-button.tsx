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
  ...button
}: ComponentProps<typeof Button> & { problem?: ProblemCode | null }): ReactNode {
  const offline = useOfflineReason();
  return (
    <>
      <ProblemNotice problem={problem} />
      {offline && !problem && (
        <AppText kind="detail" ink="quiet" centred>
          {offline}
        </AppText>
      )}
      <Button {...button} disabled={disabled || offline !== undefined} />
    </>
  );
}
