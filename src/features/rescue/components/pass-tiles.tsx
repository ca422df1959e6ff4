import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListAction } from '@/components/list-item';
import { TintedCard } from '@/components/tinted-card';
import { shopTitle } from '@/features/statement/shop-title';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { usablePasses } from '../till-news';
import { minutesLeftOf } from '../till-story';

/** For the child's Home: each purchase that was allowed and can still be tried. */
export function PassTiles({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow(child.passes.length > 0 ? 5000 : undefined);
  const entries = usePhoneState((state) => selectEntries(state, child.id));

  return usablePasses(child, entries, now).map(({ pass, decline, needed }) => (
    <TintedCard key={pass.id} ink="moneyIn">
      <ListAction
        emblem={{ icon: 'card', ink: 'moneyIn' }}
        title={t.till.tryAgain}
        detail={[shopTitle(decline.purchase, t), needed && t.till.minutesLeft(minutesLeftOf(pass, now))]
          .filter(Boolean)
          .join('\n')}
        onPress={() => router.navigate(`/till/${decline.id}`)}
      />
    </TintedCard>
  ));
}
