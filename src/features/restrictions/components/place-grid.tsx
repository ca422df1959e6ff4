import { CATEGORIES, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Column, Panel } from '@/components/layout';
import { Section } from '@/components/section';
import { ABROAD_EMBLEM, CATEGORY_EMBLEMS } from '@/constants/icons';
import { corners, gaps } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

const PLACE_WIDTH = 96;

/** In pictures, for the child: where an active card works, or with `allowed` false where it doesn't. */
export function PlaceGrid({ child, allowed }: { child: Child; allowed: boolean }): ReactNode {
  const t = useTexts();
  const backgroundColor = usePalette().card;
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.floor(width / (PLACE_WIDTH * fontScale)));
  const places = CATEGORIES.filter((category) => child.categories[category] === allowed).map((category) => ({
    ...CATEGORY_EMBLEMS[category],
    label: t.restrictions.categories[category].short,
  }));
  if (child.allowAbroad === allowed) places.push({ ...ABROAD_EMBLEM, label: t.card.otherCountries });
  if (child.card?.state !== 'active' || (places.length === 0 && !allowed)) return null;

  return (
    <Section title={allowed ? t.card.whereICanUse : t.card.whereICannot}>
      <Panel gap="none" style={styles.grid}>
        {places.length === 0 && (
          <AppText ink="quiet" style={styles.nowhere}>
            {t.card.nowhereForChild}
          </AppText>
        )}
        {places.map(({ label, icon, ink }) => (
          <Column
            key={label}
            accessible
            centred
            gap="xs"
            style={{ paddingVertical: gaps.sm, width: `${Math.floor(100 / columns)}%` }}
          >
            <View>
              <IconTile icon={icon} ink={allowed ? ink : 'switchOff'} size={52} />
              {!allowed && (
                <View style={[styles.sign, { backgroundColor }]}>
                  <Icon name="forbidden" ink="danger" size={20} />
                </View>
              )}
            </View>
            <AppText kind="smallStrong" ink={allowed ? 'text' : 'quiet'} centred>
              {label}
            </AppText>
          </Column>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: gaps.xs, paddingVertical: gaps.sm },
  nowhere: { paddingHorizontal: gaps.md, paddingVertical: gaps.sm },
  sign: { position: 'absolute', right: -gaps.xs, bottom: -gaps.xs, borderRadius: corners.round },
});
