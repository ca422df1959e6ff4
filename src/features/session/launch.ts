import { PatacaApi } from '@/api/pataca-api';
import { createTransport } from '@/api/transport';
import type { Phone } from '@/device/phone';
import { reachabilityLearnt } from '@/store/connection.slice';
import { Household } from '@/store/household';
import { selectLanguage } from '@/store/language.slice';
import { createPhoneStore, type PhoneStore } from '@/store/phone-store';

import { resumeSession, wipeEndedSignIn } from './session.service';

async function openStore(phone: Phone, household: Household): Promise<PhoneStore> {
  const transport = createTransport(phone.apiUrl, {
    language: () => selectLanguage(store.getState()),
    onReachable: (reachable) => store.dispatch(reachabilityLearnt(reachable)),
    onDeadToken: () => void store.dispatch(wipeEndedSignIn()).catch(phone.reportCrash),
  });
  const store: PhoneStore = await createPhoneStore(phone, new PatacaApi(transport), household);
  await store.dispatch(resumeSession());
  return store;
}

/** Opens each person's state as it was left on the device. It needs no network. */
export async function launch(device: Phone): Promise<Household> {
  const household = new Household(device, openStore);
  // No draft outlasts the app, and the queue has copies of its own.
  await Promise.all([household.open(), device.files.clearLeftovers().catch(device.reportCrash)]);
  return household;
}
