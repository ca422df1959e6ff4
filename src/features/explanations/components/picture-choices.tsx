import type { Picture } from '@pataca/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PictureTile, TileGrid } from '@/components/picture-tile';
import { TapShield } from '@/components/tap-shield';

import { offeredPictures } from '../offered-pictures';
import { usePictureLayout } from '../use-picture-layout';

interface Props {
  label: string;
  likely?: Picture[];
  chosen: Picture | null;
  onChoose: (picture: Picture) => void;
}

export function PictureChoices({ label, likely = [], chosen, onChoose }: Props): ReactNode {
  const { size, narrowest, fewest } = usePictureLayout();
  const fullRows = (columns: number): number => Math.ceil(fewest / columns) * columns;
  return (
    <View>
      <TileGrid role="radiogroup" aria-label={label} narrowest={narrowest}>
        {(columns) =>
          offeredPictures(fullRows(columns), likely, chosen).map((name) => (
            <PictureTile
              key={name}
              name={name}
              size={size}
              chosen={name === chosen}
              onPress={() => onChoose(name)}
            />
          ))
        }
      </TileGrid>
      {/* A double tap must not explain the next purchase too. */}
      <TapShield />
    </View>
  );
}
