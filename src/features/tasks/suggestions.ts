import type { Task } from '@pataca/domain';

import type { Texts } from '@/i18n/use-texts';

export interface Suggestion extends Pick<Task, 'repeat' | 'rewardCents'> {
  picture: keyof Texts['tasks']['suggestions'];
}

export const SUGGESTIONS: Suggestion[] = [
  { picture: 'bed', repeat: 'day', rewardCents: 100 },
  { picture: 'dog_walk', repeat: 'day', rewardCents: 200 },
  { picture: 'plant', repeat: 'week', rewardCents: 200 },
  { picture: 'toy', repeat: 'day', rewardCents: 100 },
  { picture: 'table', repeat: 'day', rewardCents: 100 },
  { picture: 'dishes', repeat: 'day', rewardCents: 200 },
  { picture: 'broom', repeat: 'week', rewardCents: 500 },
  { picture: 'laundry', repeat: 'week', rewardCents: 500 },
  { picture: 'rubbish', repeat: 'week', rewardCents: 200 },
  { picture: 'homework', repeat: 'day', rewardCents: 100 },
  { picture: 'book', repeat: 'once', rewardCents: 1000 },
  { picture: 'market', repeat: 'week', rewardCents: 500 },
];
