import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Touchable } from '@/components/touchable';
import { corners } from '@/constants/tokens';
import { usePhoto } from '@/features/outbox/use-photo';
import { useTexts } from '@/i18n/use-texts';
import type { Attachment } from '@/store/drafts.slice';

import { PhotoViewer } from './photo-viewer';

export function PhotoFrame({ photo, height = 180 }: { photo: Attachment; height?: number }): ReactNode {
  const t = useTexts();
  const { data: uri, problem, retry } = usePhoto(photo);
  const [open, setOpen] = useState(false);
  if (!uri) return <Awaiting heights={[height]} problem={problem} onRetry={retry} />;

  const frame = { height, borderRadius: corners.card };
  return (
    <>
      <Touchable
        aria-label={t.explanations.openPhoto}
        fill="track"
        onPress={() => setOpen(true)}
        style={frame}
      >
        {/* The library's own cache would outlive signing out. */}
        <Image source={uri} accessibilityLabel={t.explanations.photo} cachePolicy="none" style={frame} />
      </Touchable>
      {open && <PhotoViewer uri={uri} onClose={() => setOpen(false)} />}
    </>
  );
}
