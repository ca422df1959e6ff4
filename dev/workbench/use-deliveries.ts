import { formatReais, type CardDecision, type Dispute, type ErrorReply } from '@pataca/domain';
import { useState } from 'react';

import { postToDev } from './post-to-dev';

type IssuerReply = Partial<
  CardDecision & ErrorReply & { creditedCents: number; chargedCents: number; dispute: Dispute }
>;

interface Delivery {
  childName: string;
  path: string;
  event: object;
}

interface Deliveries {
  /** The last answer, under the name of the child that it was about, whoever is chosen now. */
  answer: string;
  deliver: (path: string, fields: object) => void;
  deliverAgain: (() => void) | undefined;
}

function describeReply({
  error,
  creditedCents,
  chargedCents,
  dispute,
  status,
  declineReason,
}: IssuerReply): string {
  if (error) return error.message;
  if (dispute) return `dispute ${dispute.status}`;
  if (creditedCents !== undefined) return `credited ${formatReais(creditedCents, 'en')}`;
  if (chargedCents !== undefined) return `charged ${formatReais(chargedCents, 'en')} in all`;
  return [status, declineReason].filter(Boolean).join(': ');
}

export function useDeliveries(childName: string): Deliveries {
  const [last, setLast] = useState<Delivery>();
  const [answer, setAnswer] = useState('');

  function send(delivery: Delivery): void {
    setLast(delivery);
    void postToDev<IssuerReply>(delivery.path, delivery.event)
      .then(describeReply, () => 'the server did not answer')
      .then((words) => setAnswer(`${delivery.childName}: ${words}`));
  }
  return {
    answer,
    deliver: (path, fields) => send({ childName, path, event: { id: crypto.randomUUID(), ...fields } }),
    deliverAgain: last && (() => send(last)),
  };
}
