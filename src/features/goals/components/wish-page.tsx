import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { MyRequestPage } from '@/features/requests/components/my-request-page';
import type { ShownRequest } from '@/features/requests/shown-request';
import { useTexts } from '@/i18n/use-texts';

/** A wish that is granted leads to its goal, which has the same id. */
export function WishPage({ request, child }: { request: ShownRequest; child: Child }): ReactNode {
  const { piggy } = useTexts();
  const { id } = request;
  const button = (
    <Button
      look="coin"
      icon="piggy"
      label={piggy.start}
      says={piggy.start}
      onPress={() => router.replace(`/goal/${id}`)}
    />
  );
  return (
    <MyRequestPage
      request={request}
      child={child}
      mendAt={{ pathname: '/wish', params: { mend: id } }}
      next={child.goals.some((goal) => goal.id === id) ? { says: piggy.says.start, button } : undefined}
    />
  );
}
