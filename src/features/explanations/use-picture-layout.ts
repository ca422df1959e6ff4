import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useSideMargin } from '@/hooks/use-side-margin';

const PHONE = { size: 48, narrowest: 80, fewest: 8 };
const TABLET = { size: 92, narrowest: 120, fewest: 10 };
const TALL_TABLET = { size: 120, narrowest: 150, fewest: 12 };

/** A tablet's room goes to larger pictures, so that a form fills the screen. */
export function usePictureLayout(): typeof PHONE {
  const [wide, tall, veryTall] = [useSideMargin() > 0, useIsTallScreen(1000), useIsTallScreen(1220)];
  if (!wide || !tall) return PHONE;
  return veryTall ? TALL_TABLET : TABLET;
}
