import { languageOfTag, type Language } from '@pataca/domain';
import { useLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Phone } from '@/device/phone';
import { PhoneContext } from '@/device/use-phone';
import { launch } from '@/features/session/launch';
import { useTypefaces } from '@/hooks/use-typefaces';
import { SpokenLanguage } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { languageChanged } from '@/store/language.slice';
import type { PhoneStore } from '@/store/phone-store';

import { CrashScreen } from './crash-screen';

function InChosenLanguage({ ofPhone, children }: { ofPhone: Language; children: ReactNode }): ReactNode {
  const dispatch = usePhoneDispatch();
  const chosen = usePhoneState(({ language }) => language.chosen);
  useLayoutEffect(() => void dispatch(languageChanged({ ofPhone })), [dispatch, ofPhone]);
  return <SpokenLanguage value={chosen ?? ofPhone}>{children}</SpokenLanguage>;
}

/** Opens what is stored on the phone, then shows `children`, the router, with all that screens draw on. */
export function PatacaApp({ phone, children }: { phone: Phone; children: ReactNode }): ReactNode {
  const ofPhone = languageOfTag(useLocales()[0].languageTag);
  const typefacesReady = useTypefaces();
  const [opened, setOpened] = useState<{ store: PhoneStore } | { error: unknown } | null>(null);
  const [retried, setRetried] = useState(false);
  const ready = typefacesReady && opened !== null;

  useEffect(() => void phone.hideInAppSwitcher().catch(phone.reportCrash), [phone]);
  useEffect(() => {
    if (!opened)
      launch(phone).then(
        (store) => setOpened({ store }),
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
        {'store' in opened ? (
          <Provider store={opened.store}>
            <InChosenLanguage ofPhone={ofPhone}>{children}</InChosenLanguage>
          </Provider>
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
