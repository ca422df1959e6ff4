import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Spotlight } from '@/components/spotlight';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

export function NoChildren(): ReactNode {
  const t = useTexts();
  if (!usePhoneState(({ family }) => family.known)) return <AwaitingSync heights={[112, 112]} />;
  return (
    <Spotlight icon="child" title={t.children.none} detail={t.children.noneDetail}>
      <Button icon="plus" label={t.children.add} onPress={() => router.navigate('/add-child')} />
      <Button look="plain" label={t.guardians.join} onPress={() => router.navigate('/join')} />
    </Spotlight>
  );
}
