import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FullScreen } from '@/components/full-screen';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { shrinkPhoto } from '@/device/expo-photo.adapter';
import { usePalette } from '@/hooks/use-palette';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';

export function PhotoCamera({
  onPhoto,
  onClose,
}: {
  onPhoto: (uri: string) => void;
  onClose: () => void;
}): ReactNode {
  const words = useTexts().explanations;
  const backgroundColor = usePalette().viewfinder;
  const camera = useRef<CameraView>(null);
  const task = useTask();
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [taken, setTaken] = useState<string | null>(null);

  async function capture(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (picture) setTaken(await shrinkPhoto(picture.uri));
  }

  const footer = taken ? (
    <Row gap="sm" wrap>
      <Button grow look="tonal" icon="retry" label={words.retake} onPress={() => setTaken(null)} />
      <Button grow icon="check" label={words.usePhoto} onPress={() => onPhoto(taken)} />
    </Row>
  ) : (
    <>
      {(task.problem ?? state === 'broken') && <Notice icon="camera" ink="danger" text={words.cameraBusy} />}
      <Button
        icon="camera"
        label={words.shutter}
        disabled={state !== 'ready'}
        busy={task.busy}
        onPress={() => task.run(capture)}
      />
    </>
  );

  return (
    <FullScreen
      title={words.takePhoto}
      says={taken ? words.says.photoTaken : words.says.camera}
      onClose={onClose}
      footer={footer}
    >
      <View style={[styles.viewfinder, { backgroundColor }]}>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('broken')}
        />
        {taken && (
          <Image
            source={taken}
            accessibilityLabel={words.photo}
            contentFit="contain"
            cachePolicy="none"
            style={[StyleSheet.absoluteFill, { backgroundColor }]}
          />
        )}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1 } });
