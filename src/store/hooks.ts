import { useDispatch, useSelector } from 'react-redux';

import type { PhoneDispatch } from './phone-store';
import type { PhoneState } from './root-reducer';

export const usePhoneDispatch = useDispatch.withTypes<PhoneDispatch>();
export const usePhoneState = useSelector.withTypes<PhoneState>();
