import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { SecureStoreError } from '@/device/key-value.adapter';
import { usePhone } from '@/device/use-phone';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  error: unknown;
  retry: () => unknown;
  /** Retry has been tried, and did not help. */
  lasting?: boolean;
}

export function CrashScreen({ error, retry, lasting }: Props): ReactNode {
  const { common, recovery } = useTexts();
  const { reportCrash, abandonSecrets } = usePhone();
  const task = useTask();
  const secretsLost = lasting && error instanceof SecureStoreError;
  const { title, detail } = secretsLost ? recovery.secrets : common.crash;
  useEffect(() => reportCrash(error), [error, reportCrash]);

  return (
    <Page title={common.appName}>
      <Spotlight icon="alert" ink="danger" title={title} detail={detail}>
        <Button icon="retry" label={common.retry} onPress={retry} />
        {secretsLost && (
          <Button
            look="tonal"
            label={recovery.secrets.startAgain}
            busy={task.busy}
            onPress={() => task.run(() => abandonSecrets().then(retry))}
          />
        )}
      </Spotlight>
      <ProblemNotice problem={task.problem} />
    </Page>
  );
}
