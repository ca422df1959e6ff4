import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';

/** What the title bar, the words, the keypad and the control under it need. */
const HEIGHT_OF_THE_REST = 600;

interface Props {
  picture: (size: number) => ReactNode;
  title: string;
  detail?: string;
}

/** Takes the room that the keypad leaves, so that the keys stay under the thumb and in the same place. */
export function PinHead({ picture, title, detail }: Props): ReactNode {
  const spare = useWindowDimensions().height - HEIGHT_OF_THE_REST;
  return (
    <Column centred gap="sm" middle>
      {picture(Math.min(Math.max(spare / 2, 56), 200))}
      <AppText role="heading" kind="title" centred>
        {title}
      </AppText>
      {detail && (
        <AppText ink="quiet" centred>
          {detail}
        </AppText>
      )}
    </Column>
  );
}
