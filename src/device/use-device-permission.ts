import { PermissionStatus, type PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { isUnderSystemDialog, underSystemDialog } from './system-dialog';
import { usePhone } from './use-phone';

type Sensor = 'camera' | 'microphone';

const PERMISSIONS: Record<Sensor, Record<'read' | 'request', () => Promise<PermissionResponse>>> = {
  camera: {
    read: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    read: () => getRecordingPermissionsAsync(),
    request: () => requestRecordingPermissionsAsync(),
  },
};

/** Android also reports `denied` once "Only this time" has lapsed, when it would gladly ask again. */
function standingOf({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  return Platform.OS === 'android' && !granted && canAskAgain ? PermissionStatus.UNDETERMINED : status;
}

interface SensorPermission {
  granted: boolean;
  refused: boolean;
  ask: () => Promise<boolean>;
}

export function useDevicePermission(sensor: Sensor): SensorPermission {
  const { signals } = usePhone();
  const refusedHere = useRef(false);
  const [status, setStatus] = useState(PermissionStatus.UNDETERMINED);

  useEffect(() => {
    const read = (): void =>
      void PERMISSIONS[sensor].read().then((permission) => setStatus(standingOf(permission)));
    read();
    // It may have been changed in the phone's settings meanwhile.
    return signals.onForeground(
      (inFront) => inFront && !isUnderSystemDialog() && !refusedHere.current && read(),
    );
  }, [sensor, signals]);

  async function ask(): Promise<boolean> {
    const permission = await underSystemDialog(PERMISSIONS[sensor].request);
    setStatus(permission.status);
    refusedHere.current = !permission.granted && permission.canAskAgain;
    return permission.granted;
  }

  const granted = status === PermissionStatus.GRANTED;
  return { granted, refused: status === PermissionStatus.DENIED, ask: async () => granted || ask() };
}
