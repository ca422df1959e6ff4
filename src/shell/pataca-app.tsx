import { languageOfTag } from '@pataca/domain';
import { useLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Phone } from '@/device/phone';
import { PhoneContext } from '@/device/use-phone';
import { launch } from '@/features/session/launch';
import { ReducedMotionProvider } from '@/hooks/use-reduced-motion';
import { useTypefaces } from '@/hooks/use-typefaces';
import { SpokenLanguage } from '@/i18n/use-texts';
import type { Household } from '@/store/household';
import { HouseholdContext } from '@/store/use-household';

import { CrashScreen } from './crash-screen';
import { HouseholdFrame } from './household-frame';

/** Opens what is stored on the phone, then shows `children`, the router, with all that screens draw on. */
export function PatacaApp({ phone, children }: { phone: Phone; children: ReactNode }): ReactNode {
  const ofPhone = languageOfTag(useLocales()[0].languageTag);
  const typefacesReady = useTypefaces();
  const [opened, setOpened] = useState<{ household: Household } | { error: unknown } | null>(null);
  const [retried, setRetried] = useState(false);
  const ready = typefacesReady && opened !== null;

  useEffect(() => void phone.hideInAppSwitcher().catch(phone.reportCrash), [phone]);
  useEffect(() => {
    if (!opened)
      launch(phone).then(
        (household) => setOpened({ household }),
        (error: unknown) => setOpened({ error }),
      );
  }, [opened, phone]);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  function retry(): void {
    setRetried(true);
    setOpened(null);
  }

  return (
    <PhoneContext value={phone}>
      <GestureHandlerRootView>
        <StatusBar />
        {'household' in opened ? (
          <HouseholdContext value={opened.household}>
            <ReducedMotionProvider>
              <HouseholdFrame ofPhone={ofPhone}>{children}</HouseholdFrame>
            </ReducedMotionProvider>
          </HouseholdContext>
        ) : (
          <SafeAreaProvider>
            <SpokenLanguage value={ofPhone}>
              <CrashScreen error={opened.error} retry={retry} lasting={retried} />
            </SpokenLanguage>
          </SafeAreaProvider>
        )}
      </GestureHandlerRootView>
    </PhoneContext>
  );
}
