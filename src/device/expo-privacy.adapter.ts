import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** On Android, modules/app-setup covers each window as it is made. */
export async function hideInAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR);
}
