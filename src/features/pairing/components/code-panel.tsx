import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { corners, gaps } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { maskPairingCode } from '../code-mask';

export interface ShownCode {
  code: string;
  expiresAt: number;
}

export function CodePanel({ code, expiresAt }: ShownCode): ReactNode {
  const t = useTexts();
  const secondsLeft = (expiresAt - useNow(500).getTime()) / 1000;
  if (secondsLeft <= 0)
    return (
      <Panel>
        <Spotlight icon="clock" ink="waiting" title={t.pairing.expired} />
      </Panel>
    );

  return (
    <Panel style={styles.panel}>
      <View accessible role="img" aria-label={t.pairing.qrCode} style={styles.qr}>
        <QRCode value={code} size={232} quietZone={gaps.xxl} />
      </View>
      <AppText kind="key" selectable>
        {maskPairingCode(code)}
      </AppText>
      <Pill icon="clock" ink="waiting" label={t.pairing.expiresIn(t.format.minutesAndSeconds(secondsLeft))} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  qr: { borderRadius: corners.row, overflow: 'hidden' },
});
