import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers what has just appeared under a finger, so that the second half of a double tap presses nothing. */
export function TapShield(): ReactNode {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
