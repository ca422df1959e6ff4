import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { ShopScreen } from '@/features/shops/components/shop-screen';

export default function Shop(): ReactNode {
  return <ChildRoute screen={ShopScreen} />;
}
