import type { Role } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Sheet } from '@/components/sheet';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { unreadableTold } from '@/store/unreadable.slice';

export function UnreadableNotice({ owner }: { owner: Role }): ReactNode {
  const { recovery } = useTexts();
  const dispatch = usePhoneDispatch();
  const untold = usePhoneState(({ unreadable }) => unreadable.length > 0);
  if (!untold) return null;

  const { title, detail } = recovery.unreadable[owner];
  return (
    <Sheet
      title={title}
      says={[title, detail]}

      dismissLabel={recovery.understood}
      onDismiss={() => dispatch(unreadableTold())}
    >
      <AppText centred>{detail}</AppText>
    </Sheet>
  );
}
