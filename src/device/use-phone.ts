import { createContext, use } from 'react';

import type { Phone } from './phone';

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone needs a PhoneContext above it');
  return phone;
}
