import { useDeferredValue, useState, type ReactNode } from 'react';

import { Celebration } from '@/components/celebration';
import { selectCompleteFrom } from '@/features/statement/statement.service';
import { useAppStatus } from '@/hooks/use-app-status';
import { selectEntries, selectOwnAccount } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

function SinceNow({ childId }: { childId: string }): ReactNode {
  const entries = usePhoneState((state) => selectEntries(state, childId));
  const [celebratedUpTo, setCelebratedUpTo] = useState(entries[0]?.sequence ?? 0);
  // The entry is drawn first, since a celebration may have Reanimated to load.
  const arrival = useDeferredValue(entries.find(({ kind }) => kind === 'transfer_in')?.sequence ?? 0);
  const { concealed } = useAppStatus();
  if (concealed || arrival <= celebratedUpTo) return null;
  return <Celebration key={arrival} onEnd={() => setCelebratedUpTo(arrival)} />;
}

/** Celebrates money that reaches a child, on whichever screen. What came while the app was shut or locked waits for the PIN. */
export function ArrivalCelebration(): ReactNode {
  const childId = usePhoneState((state) => {
    const id = selectOwnAccount(state)?.id;
    // The history that a newly paired phone fetches is no news.
    return id !== undefined && selectCompleteFrom(state, id, 'all') !== undefined ? id : null;
  });
  return childId !== null && <SinceNow key={childId} childId={childId} />;
}
