import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Panel } from '@/components/layout';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import { corners, gaps, TOUCH_TARGET } from '@/constants/tokens';
import { useChildNow } from '@/features/limits/use-child-now';
import { NowhereYet } from '@/features/restrictions/components/place-grid';
import { placesOf } from '@/features/restrictions/places-of';
import { shopExceptions } from '@/features/shops/shop-exceptions';
import { useTexts } from '@/i18n/use-texts';

import { CardStatus } from './card-status';

const MOST_SHOPS = 2;

/** For the child's Home: an active card's places in a row of pictures. Shops show only where no place is on. */
export function CardGlance({ child: stored }: { child: Child }): ReactNode {
  const t = useTexts();
  const child = useChildNow(stored);
  const places = placesOf(child, true);
  const shops = places.length > 0 ? [] : shopExceptions(child, true).slice(0, MOST_SHOPS);

  return (
    <Section title={t.card.whereICanUse} aside={<CardStatus card={child.card} />}>
      {places.length + shops.length === 0 ? (
        <NowhereYet child={child} />
      ) : (
        <Panel gap="none" style={styles.places}>
          {places.map((place) => (
            <Sayable key={place} says={[t.pictures.names[place], t.spoken.allowed]} style={styles.place}>
              <Drawing name={place} size={36} />
            </Sayable>
          ))}
          {shops.map(({ id, name }) => (
            <Sayable key={id} says={[name, t.spoken.allowed]} style={styles.place}>
              <Drawing name="shop" size={36} />
              <AppText kind="smallStrong">{name}</AppText>
            </Sayable>
          ))}
        </Panel>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  places: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: gaps.xs,
    paddingHorizontal: 0,
    borderRadius: corners.hero,
  },
  place: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.sm,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
