import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import type { PhoneDispatch } from './phone-store';
import type { PhoneState } from './root-reducer';

export const usePhoneDispatch = useDispatch.withTypes<PhoneDispatch>();
export const usePhoneState = useSelector.withTypes<PhoneState>();

/** For a selector that builds its list's items anew each time. */
export const haveEqualItems = <Item>(some: Item[], others: Item[]): boolean =>
  some.length === others.length && some.every((item, place) => shallowEqual(item, others[place]));
