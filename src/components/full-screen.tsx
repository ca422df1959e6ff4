import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ScrollToError } from '@/hooks/use-error-in-view';
import type { Sentences } from '@/hooks/use-speech';
import { useSwitcherCover } from '@/hooks/use-switcher-cover';

import { Page } from './page';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  action?: ReactNode;
  says?: Sentences;
}

/** A page over the current one that is no route of its own, such as the camera. */
export function FullScreen({ onClose, ...page }: Props): ReactNode {
  const cover = useSwitcherCover();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={page.title} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, cover]}>
        <ScrollToError value={null}>
          <Page exit="close" onExit={onClose} holdsList {...page} />
        </ScrollToError>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
