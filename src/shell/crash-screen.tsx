import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { usePhone } from '@/device/use-phone';
import { useTexts } from '@/i18n/use-texts';

export function CrashScreen({ error, retry }: { error: unknown; retry: () => unknown }): ReactNode {
  const { common } = useTexts();
  const { reportCrash } = usePhone();
  useEffect(() => reportCrash(error), [error, reportCrash]);
  return (
    <Page title={common.appName}>
      <Spotlight icon="alert" ink="danger" {...common.crash}>
        <Button icon="retry" label={common.retry} onPress={retry} />
      </Spotlight>
    </Page>
  );
}
