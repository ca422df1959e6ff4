import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Provider } from 'react-redux';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Page } from '@/components/page';
import { gaps, READABLE_WIDTH } from '@/constants/tokens';
import { FarewellNotices } from '@/features/session/components/farewell-notices';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import type { Seat } from '@/store/household';
import { selectIsGuardian, selectSession, sessionChanged } from '@/store/session.slice';
import { useHousehold, useHouseholdState } from '@/store/use-household';

import { ChildSeat, GuardianSeat } from './person-choices';

const isGuardian = ({ store }: Seat): boolean => selectIsGuardian(store.getState());

function useTileWidth(count: number): number {
  const width = Math.min(useWindowDimensions().width, READABLE_WIDTH);
  const columns = width === READABLE_WIDTH && count > 2 ? 3 : 2;
  return Math.floor((width - 2 * gaps.lg - (columns - 1) * gaps.md) / columns);
}

function useGoingOnToAdd(): void {
  const dispatch = usePhoneDispatch();
  const { adding } = usePhoneState(selectSession);
  useEffect(() => {
    if (!adding) return;
    dispatch(sessionChanged({ adding: undefined }));
    router.navigate(adding.pairingCode ? `/pair?code=${adding.pairingCode}` : '/add-someone');
  }, [adding, dispatch]);
}

export function WhosThereScreen(): ReactNode {
  const words = useTexts().people;
  const household = useHousehold();
  const people = useHouseholdState((state) => state.people);
  const children = people.filter((seat) => !isGuardian(seat));
  const tileWidth = useTileWidth(children.length);
  useGoingOnToAdd();

  return (
    <Page title="" says={[words.whosThere, words.tapYourAnimal]}>
      <FarewellNotices />
      <Column gap="xl" middle>
        <AppText role="heading" kind="display" centred>
          {words.whosThere}
        </AppText>
        <Row wrap style={styles.tiles}>
          {children.map((seat) => (
            <Provider key={seat.number} store={seat.store}>
              <ChildSeat width={tileWidth} onPress={() => household.enter(seat)} />
            </Provider>
          ))}
        </Row>
        <Column gap="md">
          {people.filter(isGuardian).map((seat) => (
            <Provider key={seat.number} store={seat.store}>
              <GuardianSeat onPress={() => household.enter(seat)} />
            </Provider>
          ))}
        </Column>
      </Column>
      <Button look="tonal" icon="plus" label={words.add} onPress={() => router.navigate('/add-someone')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { justifyContent: 'center', alignItems: 'stretch', rowGap: gaps.md },
});
