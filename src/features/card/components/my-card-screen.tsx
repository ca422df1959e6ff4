import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { PlaceGrid } from '@/features/restrictions/components/place-grid';
import { placesOf } from '@/features/restrictions/places-of';
import { useRefresher } from '@/features/sync/use-refresher';
import { useTexts } from '@/i18n/use-texts';

import { cardStory } from '../card-story';

import { CardFace } from './card-face';

export function MyCardScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  const places = child.card?.state === 'active' ? placesOf(child, true) : [];
  const names = places.map((place) => t.pictures.names[place]).join(', ');
  const says = [cardStory(child, t), names && t.spoken.cardWorksFor(names), names && t.spoken.tapPictures];
  return (
    <Page title={t.card.mine} says={says} refreshControl={refresher}>
      <CardFace child={child} />
      <PlaceGrid child={child} allowed />
      <PlaceGrid child={child} allowed={false} />
    </Page>
  );
}
