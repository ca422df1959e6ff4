import { PatacaApi } from '@/api/pataca-api';
import { createTransport } from '@/api/transport';
import type { Phone } from '@/device/phone';
import { reachabilityLearnt } from '@/store/connection.slice';
import { selectLanguage } from '@/store/language.slice';
import { createPhoneStore, type PhoneStore } from '@/store/phone-store';

import { resumeSession, wipePhone } from './session.service';

/** Opens the app's state as it was left on the phone. It needs no network. */
export async function launch(phone: Phone): Promise<PhoneStore> {
  const transport = createTransport(phone.apiUrl, {
    language: () => selectLanguage(store.getState()),
    onReachable: (reachable) => store.dispatch(reachabilityLearnt(reachable)),
    onDeadToken: () => void store.dispatch(wipePhone()).catch(phone.reportCrash),
  });
  const store: PhoneStore = await createPhoneStore(phone, new PatacaApi(transport));
  await store.dispatch(resumeSession());
  return store;
}
