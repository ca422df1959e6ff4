import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout';
import { TOUCH_TARGET } from '@/constants/tokens';
import { ChildChips, type ChildChoice } from '@/features/children/components/child-chips';
import { ChildSwitcher } from '@/features/children/components/child-switcher';

/** Takes one line, so that the keypad keeps its room: every child where they fit, or else a switcher. */
export function Recipient(choice: ChildChoice): ReactNode {
  const [fits, setFits] = useState(true);
  return fits ? (
    <View onLayout={({ nativeEvent }) => setFits(nativeEvent.layout.height < 2 * TOUCH_TARGET)}>
      <ChildChips {...choice} />
    </View>
  ) : (
    <Column centred>
      <ChildSwitcher {...choice} />
    </Column>
  );
}
