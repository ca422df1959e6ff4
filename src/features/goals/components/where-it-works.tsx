import { allowedCategories, CATEGORIES, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { useTexts } from '@/i18n/use-texts';

/** For a goal whose picture doesn't tell where the thing is sold, so that only the guardian can judge. */
export function WhereItWorks({ child }: { child: Child }): ReactNode {
  const { goals, restrictions } = useTexts();
  const { checkPlaces, worksIn, worksNowhere } = goals.withdrawal;
  const places = allowedCategories(child.categories).map(
    (category) => restrictions.categories[category].name,
  );
  if (places.length === CATEGORIES.length) return null;
  return (
    <Panel>
      <ListAction
        emblem={{ icon: 'switches', ink: 'waiting' }}
        title={checkPlaces}
        detail={places.length > 0 ? worksIn(places.join(', ').toLowerCase()) : worksNowhere}
        onPress={() => router.navigate(`/child/${child.id}/restrictions`)}
      />
    </Panel>
  );
}
