import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Page } from '@/components/page';
import { RoomTiles } from '@/features/limits/components/room-tiles';
import { useChildNow } from '@/features/limits/use-child-now';
import { useRooms } from '@/features/limits/use-rooms';
import { PlaceGrid } from '@/features/restrictions/components/place-grid';
import { placesOf } from '@/features/restrictions/places-of';
import { useRefresher } from '@/features/sync/use-refresher';
import { useTexts } from '@/i18n/use-texts';

import { cardStory } from '../card-story';

import { CardFace } from './card-face';

/** `children` go under the card. */
export function MyCardScreen({ child: stored, children }: { child: Child; children: ReactNode }): ReactNode {
  const child = useChildNow(stored);
  const rooms = useRooms(child);
  const t = useTexts();
  const refresher = useRefresher();
  const places = child.card?.state === 'active' ? placesOf(child, true) : [];
  const names = places.map((place) => t.pictures.names[place]).join(', ');
  const says = [
    cardStory(child, t),
    ...rooms.map(({ sentence }) => sentence),
    names && t.spoken.cardWorksFor(names),
    names && t.spoken.tapPictures,
    child.card?.state === 'active' && t.lostCard.says.start,
  ];
  return (
    <Page title={t.card.mine} says={says} refreshControl={refresher}>
      <CardFace child={child} />
      {children}
      <RoomTiles rooms={rooms} />
      <PlaceGrid child={child} allowed />
      <PlaceGrid child={child} allowed={false} />
    </Page>
  );
}
