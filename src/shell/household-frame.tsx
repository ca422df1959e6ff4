import type { Language } from '@pataca/domain';
import { useLayoutEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { PhoneContext } from '@/device/use-phone';
import { WaitingLink } from '@/features/notifications/waiting-link';
import { SpokenLanguage } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { languageChanged } from '@/store/language.slice';
import { useHouseholdState } from '@/store/use-household';

import { SeatWork } from './seat-work';

interface Props {
  ofPhone: Language;
  children: ReactNode;
}

function InChosenLanguage({ ofPhone, children }: Props): ReactNode {
  const chosen = usePhoneState(({ language }) => language.chosen);
  return <SpokenLanguage value={chosen ?? ofPhone}>{children}</SpokenLanguage>;
}

/** Keeps every seat's work running, and gives the screens the current seat alone. */
export function HouseholdFrame({ ofPhone, children }: Props): ReactNode {
  const seats = useHouseholdState((household) => household.seats);
  const current = useHouseholdState((household) => household.current);
  useLayoutEffect(
    () => seats.forEach(({ store }) => store.dispatch(languageChanged({ ofPhone }))),
    [seats, ofPhone],
  );

  return (
    <>
      {seats.map(({ number, store }) => (
        <Provider key={number} store={store}>
          <SeatWork />
        </Provider>
      ))}
      <PhoneContext value={current.phone}>
        <Provider store={current.store}>
          <InChosenLanguage ofPhone={ofPhone}>{children}</InChosenLanguage>
          <WaitingLink />
        </Provider>
      </PhoneContext>
    </>
  );
}
