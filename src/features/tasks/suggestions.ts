import type { Chore, Task } from '@pataca/domain';

export interface Suggestion extends Pick<Task, 'repeat' | 'rewardCents'> {
  picture: Chore;
}

export const SUGGESTIONS: Suggestion[] = [
  { picture: 'bed', repeat: 'day', rewardCents: 100 },
  { picture: 'dog_walk', repeat: 'day', rewardCents: 200 },
  { picture: 'plant', repeat: 'week', rewardCents: 200 },
  { picture: 'tidying', repeat: 'day', rewardCents: 100 },
  { picture: 'table', repeat: 'day', rewardCents: 100 },
  { picture: 'dishes', repeat: 'day', rewardCents: 200 },
  { picture: 'broom', repeat: 'week', rewardCents: 500 },
  { picture: 'laundry', repeat: 'week', rewardCents: 500 },
  { picture: 'rubbish', repeat: 'week', rewardCents: 200 },
  { picture: 'homework', repeat: 'day', rewardCents: 100 },
  { picture: 'reading', repeat: 'once', rewardCents: 1000 },
  { picture: 'cooking', repeat: 'week', rewardCents: 500 },
];
