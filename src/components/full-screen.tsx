import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Page } from './page';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  action?: ReactNode;
}

/** A page over the current one that is no route of its own, such as the camera. */
export function FullScreen({ onClose, ...page }: Props): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={page.title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Page exit="close" onExit={onClose} holdsList {...page} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
