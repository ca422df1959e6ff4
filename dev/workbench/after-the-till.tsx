import { DISPUTE_OUTCOMES, formatReais, type Purchase } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

interface Props {
  /** Newest first. */
  purchases: Purchase[];
  amountCents: number | undefined;
  deliver: (path: string, fields: object) => void;
}

function describePurchase({ shopName, status, amountCents, chargedCents, dispute }: Purchase): string {
  return `${shopName} ${formatReais(chargedCents || amountCents, 'en')}, ${dispute ? `dispute ${dispute.status}` : status}`;
}

/** The issuer's later events, for one of the child's recent purchases. */
export function AfterTheTill({ purchases, amountCents, deliver }: Props): ReactNode {
  const [chosenId, setChosenId] = useState<string>();
  const purchase = purchases.find(({ id }) => id === chosenId) ?? purchases[0];
  if (!purchase) return null;
  const { reference: purchaseId, cardId, merchantName: merchant, mcc, country, channel, dispute } = purchase;
  const withAmount = { Clear: 'card-clearing', Credit: 'card-credit', Release: 'card-reversal' };

  return (
    <>
      <select aria-label="Purchase" value={purchase.id} onChange={({ target }) => setChosenId(target.value)}>
        {purchases.map((each) => (
          <option key={each.id} value={each.id}>
            {describePurchase(each)}
          </option>
        ))}
      </select>
      <div>
        {Object.entries(withAmount).map(([label, path]) => (
          <button
            key={path}
            disabled={!amountCents}
            onClick={() =>
              deliver(path, { purchaseId, cardId, merchant, mcc, country, channel, amountCents })
            }
          >
            {label}
          </button>
        ))}
        <button onClick={() => deliver('card-reversal', { purchaseId, cardId })}>Release all</button>
      </div>
      {dispute?.status === 'open' &&
        DISPUTE_OUTCOMES.map((outcome) => (
          <button
            key={outcome}
            onClick={() => deliver('dispute-decision', { disputeId: dispute.id, outcome })}
          >
            Dispute {outcome}
          </button>
        ))}
    </>
  );
}
