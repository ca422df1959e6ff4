import { formatReais, type CardDecision, type ErrorReply } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { DEMO_SHOPS, type DemoShop } from '../seed/demo-family';

import { postToDev } from './post-to-dev';

type TerminalReply = Partial<CardDecision & ErrorReply & { creditedCents: number }>;
type Delivery = [path: string, event: object];

function describeReply({ error, creditedCents, status, declineReason }: TerminalReply): string {
  if (error) return error.message;
  if (creditedCents !== undefined) return `credited ${formatReais(creditedCents, 'en')}`;
  return [status, declineReason].filter(Boolean).join(': ');
}

export function CardTerminal({ cardId }: { cardId: string | undefined }): ReactNode {
  const [shopName, setShopName] = useState<keyof typeof DEMO_SHOPS>('canteen');
  const [purchaseId, setPurchaseId] = useState<string>();
  const [last, setLast] = useState<Delivery>();
  const [answer, setAnswer] = useState('');

  function deliver(...delivery: Delivery): void {
    setLast(delivery);
    void postToDev<TerminalReply>(...delivery).then((reply) => setAnswer(describeReply(reply)));
  }
  function pay(): void {
    const id = crypto.randomUUID();
    setPurchaseId(id);
    deliver('card-auth', { id, cardId, ...DEMO_SHOPS[shopName] });
  }
  const reverse = (amountCents?: number): void =>
    deliver('card-reversal', { id: crypto.randomUUID(), purchaseId, amountCents });

  return (
    <section>
      <h2>Card terminal</h2>
      <select
        aria-label="Shop"
        value={shopName}
        onChange={({ target }) => setShopName(target.value as typeof shopName)}
      >
        {Object.entries<DemoShop>(DEMO_SHOPS).map(([name, { merchant, amountCents }]) => (
          <option key={name} value={name}>
            {merchant} ({name}) {formatReais(amountCents, 'en')}
          </option>
        ))}
      </select>
      <div>
        <button disabled={!cardId} onClick={pay}>
          Pay
        </button>
        <button disabled={!purchaseId} onClick={() => reverse(100)}>
          Reverse R$1
        </button>
        <button disabled={!purchaseId} onClick={() => reverse()}>
          Reverse all
        </button>
        <button disabled={!last} onClick={() => last && deliver(...last)}>
          Deliver again
        </button>
      </div>
      <output>{cardId ? answer : 'This child has no card yet.'}</output>
    </section>
  );
}
