import { pairingCodeField } from '@pataca/domain';
import { CameraView } from 'expo-camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { corners } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

const SAME_CODE_AGAIN_MS = 15_000;

export function CodeScanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const t = useTexts();
  const backgroundColor = usePalette().viewfinder;
  // The camera reports a code many times a second for as long as it sees it.
  const last = useRef({ code: '', at: 0 });

  function read({ data }: { data: string }): void {
    const code = pairingCodeField.safeParse(data).data;
    if (!code || (code === last.current.code && Date.now() - last.current.at < SAME_CODE_AGAIN_MS)) return;
    last.current = { code, at: Date.now() };
    onCode(code);
  }

  return (
    <>
      <View style={[styles.window, { backgroundColor }]}>
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
        />
      </View>
      <AppText centred>{t.pairing.aim}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  window: { aspectRatio: 1.15, borderRadius: corners.hero, overflow: 'hidden' },
});
