import type { Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarPaints, corners, typefaces } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export function Avatar({
  child,
  size = 44,
}: {
  child: Pick<Child, 'firstName' | 'avatarColor'> & Partial<Pick<Child, 'status'>>;
  size?: number;
}): ReactNode {
  const { track, text } = usePalette();
  const { fill, ink } =
    child.status === 'closed' ? { fill: track, ink: text } : avatarPaints[child.avatarColor];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        allowFontScaling={false}
        style={{ color: ink, fontFamily: typefaces.bold, fontSize: size * 0.44 }}
      >
        {Array.from(child.firstName.trim())[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corners.round },
});
