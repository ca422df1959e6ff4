import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { PlaceGrid } from '@/features/restrictions/components/place-grid';
import { useRefresher } from '@/features/sync/use-refresher';
import { useTexts } from '@/i18n/use-texts';

import { CardFace } from './card-face';

export function MyCardScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  return (
    <Page title={t.card.mine} refreshControl={refresher}>
      <CardFace child={child} />
      <PlaceGrid child={child} allowed />
      <PlaceGrid child={child} allowed={false} />
    </Page>
  );
}
