export type StopWatching = () => void;

export interface PhoneSignals {
  onNetwork(listener: (online: boolean) => void): StopWatching;
  /** False once the app is in the background. */
  onForeground(listener: (inFront: boolean) => void): StopWatching;
}
