import { saoPauloDate, type Child } from '@pataca/domain';

import { selectShownRequests } from '@/features/requests/shown-request';
import { useNow } from '@/hooks/use-now';
import { usePhoneState } from '@/store/hooks';

import { taskOn, type TaskToday } from './todays-tasks';

export function useTodaysTasks({ tasks }: Child): TaskToday[] {
  const today = saoPauloDate(useNow());
  const requests = usePhoneState(selectShownRequests);
  return tasks.map((task) => taskOn(today, task, requests));
}
