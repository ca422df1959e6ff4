import { formatReais, readAmount, shopNameOf } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { DEMO_SHOPS, type DemoShop } from '../seed/demo-family';

import { AfterTheTill } from './after-the-till';
import { useDeliveries } from './use-deliveries';
import type { WorkbenchChild } from './workbench-state';

type ShopName = keyof typeof DEMO_SHOPS;

const usualPrice = (shop: ShopName): string => formatReais(DEMO_SHOPS[shop].amountCents, 'en');

export function CardTerminal({
  child: { firstName, cards, purchases },
}: {
  child: WorkbenchChild;
}): ReactNode {
  const [shopName, setShopName] = useState<ShopName>('canteen');
  const [typed, setTyped] = useState(usualPrice(shopName));
  const [cardId, setCardId] = useState<string>();
  const { answer, deliver, deliverAgain } = useDeliveries(firstName);
  const card = cards.find(({ id }) => id === cardId) ?? cards[0];
  const amountCents = readAmount(typed, 'en').cents;
  const atTheShop = { ...DEMO_SHOPS[shopName], cardId: card?.id, amountCents };

  function chooseShop(name: ShopName): void {
    setShopName(name);
    setTyped(usualPrice(name));
  }

  return (
    <section>
      <h2>Card terminal: {firstName}</h2>
      {card ? (
        <select aria-label="Card" value={card.id} onChange={({ target }) => setCardId(target.value)}>
          {cards.map(({ id, last4, state }) => (
            <option key={id} value={id}>
              •••• {last4}, {state}
            </option>
          ))}
        </select>
      ) : (
        <p>{firstName} has no card yet.</p>
      )}
      <input
        aria-label="Amount"
        aria-invalid={amountCents === undefined}
        size={10}
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
      />
      <select
        aria-label="Shop"
        value={shopName}
        onChange={({ target }) => chooseShop(target.value as ShopName)}
      >
        {Object.entries<DemoShop>(DEMO_SHOPS).map(([name, shop]) => (
          <option key={name} value={name}>
            {shopNameOf({ ...shop, merchantName: shop.merchant })} ({name})
          </option>
        ))}
      </select>
      {amountCents === undefined && <p>Type an amount in reais, such as 12.50.</p>}
      <div>
        <button disabled={!card || amountCents === undefined} onClick={() => deliver('card-auth', atTheShop)}>
          Pay
        </button>
        <button disabled={!card || !amountCents} onClick={() => deliver('card-clearing', atTheShop)}>
          Charge offline
        </button>
        <button disabled={!deliverAgain} onClick={deliverAgain}>
          Deliver again
        </button>
      </div>
      <AfterTheTill
        key={purchases[0]?.id}
        purchases={purchases}
        amountCents={amountCents}
        deliver={deliver}
      />
      <output>{answer}</output>
    </section>
  );
}
