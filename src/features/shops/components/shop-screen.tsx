import type { Child } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useLeaveWhen } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';

import { ShopRulePanel } from './shop-rule-panel';

/** One shop of the list. It closes when the shop leaves the list, whoever removed it. */
export function ShopScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const { shopId } = useLocalSearchParams<{ shopId: string }>();
  const listed = child.shops.find(({ id }) => id === shopId);
  useLeaveWhen(!listed);

  return (
    <Page title={t.shops.one} exit="back">
      {listed && (
        <>
          <Spotlight
            icon="shop"
            title={listed.name}
            detail={`${t.format.country(listed.country)} · ${t.card.titleOf(child.firstName)}`}
          />
          <ShopRulePanel child={child} shop={{ ...listed, listed }} />
        </>
      )}
    </Page>
  );
}
