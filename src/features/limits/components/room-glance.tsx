import type { ReactNode } from 'react';

import { Drawing } from '@/components/drawing';
import { FACT_PICTURE, FactTile } from '@/components/fact-tile';

import type { ShownRoom } from '../use-rooms';

/** For the child's Home: what is left for one place. */
export function RoomGlance({ room: { picture, sentence, cents } }: { room: ShownRoom }): ReactNode {
  return (
    <FactTile words={sentence}>
      <Drawing name={picture} size={FACT_PICTURE} />
      {cents === 0 && <Drawing name="waiting" size={FACT_PICTURE} />}
    </FactTile>
  );
}
