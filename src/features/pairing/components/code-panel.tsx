import type { Child } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Spotlight } from '@/components/spotlight';
import { corners, gaps } from '@/constants/tokens';
import { useFetched } from '@/hooks/use-fetched';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { maskPairingCode } from '../code-mask';
import { checkPairingCode } from '../pairing.service';

export interface ShownCode {
  code: string;
  expiresAt: number;
}

/** Another guardian, or a late call from an earlier visit, can replace the code. Either changes the child's revision. */
function useIsReplaced(code: string, { revision, deviceCount }: Child): boolean {
  const [atFirst] = useState({ deviceCount });
  const [replaced, setReplaced] = useState(false);
  // Asking about a spent code counts as a wrong guess.
  const isSpent = replaced || deviceCount > atFirst.deviceCount;
  const fault = useFetched(isSpent ? async () => null : checkPairingCode(code), code, revision).data;
  if (fault === 'replaced' && !replaced) setReplaced(true);
  return replaced;
}

export function CodePanel({ code, expiresAt, child }: ShownCode & { child: Child }): ReactNode {
  const t = useTexts();
  const replaced = useIsReplaced(code, child);
  const secondsLeft = (expiresAt - useNow(500).getTime()) / 1000;
  if (secondsLeft <= 0 || replaced)
    return (
      <Panel>
        <Spotlight icon="clock" ink="waiting" title={t.pairing[replaced ? 'replaced' : 'expired']} />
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
