import { useEffect } from 'react';

import type { StopWatching } from '@/device/signals.adapter';
import { usePhoneDispatch } from '@/store/hooks';
import type { Thunk } from '@/store/phone-store';

/** Runs each job for as long as the component is mounted and they are wanted. */
export function useWork(jobs: readonly (() => Thunk<StopWatching>)[], wanted = true): void {
  const dispatch = usePhoneDispatch();
  useEffect(() => {
    const running = wanted ? jobs.map((job) => dispatch(job())) : [];
    return () => running.forEach((stop) => stop());
  }, [dispatch, jobs, wanted]);
}
