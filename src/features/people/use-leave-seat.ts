import { usePhone } from '@/device/use-phone';
import { sessionChanged, type Adding } from '@/store/session.slice';
import { useHousehold } from '@/store/use-household';

/** Locks whoever is in and asks who is there, or with `adding` goes on to add someone. */
export function useLeaveSeat(): (adding?: Adding) => void {
  const household = useHousehold();
  const { reportCrash } = usePhone();
  return (adding) =>
    void household.leave().then(({ store }) => store.dispatch(sessionChanged({ adding })), reportCrash);
}
