import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { usePhone } from '@/device/use-phone';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectSession } from '@/store/session.slice';
import { useHouseholdState, useIsSharedDevice } from '@/store/use-household';

import { setFarewell } from '../session.service';

function FarewellNotice(): ReactNode {
  const { farewells } = useTexts().signIn;
  const dispatch = usePhoneDispatch();
  const { reportCrash } = usePhone();
  const { farewell } = usePhoneState(selectSession);
  const othersStay = useIsSharedDevice();
  if (!farewell) return null;

  const { cause, role, name } = farewell;
  const dismiss = (): void => void dispatch(setFarewell(null)).catch(reportCrash);
  // Closing an account unpairs its devices too, and then the money is gone.
  const mayBeClosed = role === 'child' && cause === 'elsewhere';
  const notice =
    cause === 'everywhere'
      ? ({ icon: 'check', text: farewells.everywhere } as const)
      : ({
          icon: 'signOut',
          ink: 'waiting',
          text: cause === 'cutShort' ? farewells.cutShort : farewells[cause][role],
          detail: mayBeClosed ? farewells.askWhy : farewells.wayBack[role],
        } as const);
  return (
    <Notice title={name ?? (othersStay ? farewells.someoneElse : undefined)} {...notice}>
      <Button look="plain" label={farewells.understood} onPress={dismiss} />
    </Notice>
  );
}

/** Says why each person who is no longer on the device was signed out. */
export function FarewellNotices(): ReactNode {
  return useHouseholdState(({ seats }) => seats).map(({ number, store }) => (
    <Provider key={number} store={store}>
      <FarewellNotice />
    </Provider>
  ));
}
