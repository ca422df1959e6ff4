import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Awaiting } from '@/components/awaiting';
import { Touchable } from '@/components/touchable';
import { corners } from '@/constants/tokens';
import { attachmentKey } from '@/features/outbox/attachment';
import { locateAttachment } from '@/features/outbox/locate-attachment';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import type { Attachment } from '@/store/drafts.slice';

import { PhotoViewer } from './photo-viewer';

const HEIGHT = 180;

export function PhotoFrame({ photo }: { photo: Attachment }): ReactNode {
  const t = useTexts();
  const { data: uri, problem, retry } = useFetched(locateAttachment('photo', photo), attachmentKey(photo));
  const [open, setOpen] = useState(false);
  if (!uri) return <Awaiting heights={[HEIGHT]} problem={problem} onRetry={retry} />;

  return (
    <>
      <Touchable
        aria-label={t.explanations.openPhoto}
        fill="track"
        onPress={() => setOpen(true)}
        style={styles.photo}
      >
        {/* The library's own cache would outlive signing out. */}
        <Image
          source={uri}
          accessibilityLabel={t.explanations.photo}
          cachePolicy="none"
          style={styles.photo}
        />
      </Touchable>
      {open && <PhotoViewer uri={uri} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: HEIGHT, borderRadius: corners.row } });
