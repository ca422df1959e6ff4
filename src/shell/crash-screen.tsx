import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { SecureStoreError } from '@/device/key-value.adapter';
import { usePhone } from '@/device/use-phone';
import { useTexts } from '@/i18n/use-texts';

interface Props {
  error: unknown;
  retry: () => unknown;
  /** Retry has been tried, and did not help. */
  lasting?: boolean;
}

/** It is also shown when the app cannot launch, so it must not need the store. */
export function CrashScreen({ error, retry, lasting }: Props): ReactNode {
  const { common, recovery } = useTexts();
  const { reportCrash, abandonSecrets } = usePhone();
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
            onPress={() => void abandonSecrets().catch(reportCrash).then(retry)}
          />
        )}
      </Spotlight>
    </Page>
  );
}
