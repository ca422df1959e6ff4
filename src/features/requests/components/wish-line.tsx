import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { gaps } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { KIND_LOOKS } from '../request-kinds';
import type { ShownRequest } from '../shown-request';

interface Props {
  request: ShownRequest;
  /** Of the reason. */
  numberOfLines?: number;
  says?: string;
  onPress?: () => void;
  /** The amount, which takes a line of its own when it is long. */
  children: ReactNode;
}

/** What a child asked for, and when. */
export function WishLine({ request, numberOfLines, children, ...touchable }: Props): ReactNode {
  const { format } = useTexts();
  const now = useNow();
  const { icon, picture } = KIND_LOOKS[request.kind];
  return (
    <Touchable style={styles.line} {...touchable}>
      <View>
        <Drawing name={request.picture ?? picture} size={52} />
        {/* Without words, a wish or a withdrawal would look like a request for money. */}
        {request.picture && icon === 'piggy' && (
          <View style={styles.badge}>
            <Drawing name={picture} size={26} />
          </View>
        )}
      </View>
      <Column style={styles.words}>
        <AppText kind="strong" numberOfLines={numberOfLines}>
          {request.reason}
        </AppText>
        <AppText kind="detail" ink="quiet">
          {format.dayAndTime(request.createdAt, now)}
        </AppText>
      </Column>
      {request.amountCents > 0 && children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: gaps.md,
  },
  badge: { position: 'absolute', right: -gaps.xs, bottom: -gaps.xs },
  words: { flexGrow: 1, flexBasis: 104 },
});
