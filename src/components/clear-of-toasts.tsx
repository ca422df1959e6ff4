import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStatus } from '@/hooks/use-app-status';

/** How far down the screen toasts must start. */
export const ToastClearance = createContext(0);
const SetToastClearance = createContext<(clearance: number) => void>(() => undefined);

export function ToastClearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const [clearance, setClearance] = useState(0);
  return (
    <SetToastClearance value={setClearance}>
      <ToastClearance value={clearance}>{children}</ToastClearance>
    </SetToastClearance>
  );
}

/** Wraps a control at the head of a screen. Toasts show below it, and so never hide it or take its tap. */
export function ClearOfToasts({ children }: { children: ReactNode }): ReactNode {
  const setClearance = use(SetToastClearance);
  const focused = useIsFocused();
  // The notice pushes the control down without changing its own layout.
  const { offlineNotice } = useAppStatus();
  const [height, setHeight] = useState(0);
  const view = useRef<View>(null);

  useEffect(() => {
    if (!focused) return;
    let inFront = true;
    view.current?.measureInWindow((_left, top) => inFront && setClearance(top + height));
    return () => {
      inFront = false;
      setClearance(0);
    };
  }, [focused, height, offlineNotice, setClearance]);

  return (
    <View
      ref={view}
      style={styles.within}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ within: { maxWidth: '100%' } });
