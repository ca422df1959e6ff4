import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Panel } from '@/components/layout';
import { Notice } from '@/components/notice';
import { TileGrid } from '@/components/picture-tile';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import type { DrawingName } from '@/constants/drawings';
import { corners, gaps } from '@/constants/tokens';
import { nicknameOf } from '@/features/children/nickname-of';
import { useChildNow } from '@/features/limits/use-child-now';
import { shopExceptions } from '@/features/shops/shop-exceptions';
import { useTexts } from '@/i18n/use-texts';

import { placesOf } from '../places-of';

const PLACE_WIDTH = 78;

function PlacePicture({ name, allowed }: { name: DrawingName; allowed: boolean }): ReactNode {
  return (
    <View>
      <View style={!allowed && styles.faded}>
        <Drawing name={name} size={44} />
      </View>
      <View style={styles.sign}>{!allowed && <Drawing name="forbidden" size={24} />}</View>
    </View>
  );
}

export function NowhereYet({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  return <Notice icon="waiting" text={t.card.nowhereForChild(nicknameOf(child, t))} />;
}

/** In pictures, for the child: where an active card works, or with `allowed` false where it doesn't. */
export function PlaceGrid({ child: stored, allowed }: { child: Child; allowed: boolean }): ReactNode {
  const t = useTexts();
  const child = useChildNow(stored);
  const [places, shops] = [placesOf(child, allowed), shopExceptions(child, allowed)];
  const verdict = allowed ? t.spoken.allowed : t.spoken.notAllowed;
  if (child.card?.state !== 'active') return null;
  if (places.length + shops.length === 0) return allowed && <NowhereYet child={child} />;

  return (
    <Section title={allowed ? t.card.whereICanUse : t.card.whereICannot}>
      <Panel style={styles.panel}>
        <TileGrid narrowest={PLACE_WIDTH}>
          {places.map((place) => (
            <Sayable key={place} says={[t.pictures.names[place], verdict]} style={styles.place}>
              <PlacePicture name={place} allowed={allowed} />
              <AppText kind="smallStrong" ink={allowed ? 'text' : 'quiet'} centred>
                {t.pictures.names[place]}
              </AppText>
            </Sayable>
          ))}
        </TileGrid>
        {shops.map(({ id, name }) => (
          <Sayable key={id} says={[name, verdict]} style={styles.shop}>
            <PlacePicture name="shop" allowed={allowed} />
            <AppText kind="smallStrong" ink={allowed ? 'text' : 'quiet'} style={styles.shopName}>
              {name}
            </AppText>
          </Sayable>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: gaps.sm, paddingVertical: gaps.sm, borderRadius: corners.hero },
  place: { alignItems: 'center', gap: gaps.xs, paddingVertical: gaps.xs },
  shop: { flexDirection: 'row', alignItems: 'center', gap: gaps.lg, paddingHorizontal: gaps.lg },
  shopName: { flex: 1 },
  faded: { opacity: 0.5 },
  sign: { position: 'absolute', right: -gaps.sm, bottom: -2 },
});
