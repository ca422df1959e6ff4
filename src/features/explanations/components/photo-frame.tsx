import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Touchable } from '@/components/touchable';
import { corners } from '@/constants/tokens';
import { attachmentKey } from '@/features/outbox/attachment';
import { locateAttachment } from '@/features/outbox/locate-attachment';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import type { Attachment } from '@/store/drafts.slice';
import { usePhoneState } from '@/store/hooks';

import { PhotoViewer } from './photo-viewer';

export function PhotoFrame({ photo, height = 180 }: { photo: Attachment; height?: number }): ReactNode {
  const t = useTexts();
  const erasures = usePhoneState(({ family }) => family.erasures);
  const {
    data: uri,
    problem,
    retry,
  } = useFetched(locateAttachment('photo', photo), attachmentKey(photo), erasures);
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
