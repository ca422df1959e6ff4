import { ruleShop } from '@/features/shops/shop-commands';

const bakery = { name: 'Padaria Estrela', country: 'BR' };

/** The counter is allowed, under another spelling of the name, and the newest entry is from the website. */
async function prepare({ guardian, child }) {
  await child.buy(100, { merchant: 'padaria estrela' });
  await child.buy(100, { channel: 'online' });
  const [online, atTheCounter] = await child.entries();
  const allowed = await guardian.put('/shops', {
    childId: child.id,
    entryId: atTheCounter.id,
    rule: 'allow',
  });
  return {
    listed: allowed.child.shops[0],
    entry: { id: online.id, till: { mcc: '5462', channel: 'online' } },
  };
}
const row = { call: 'ruleShop', family: { childCents: 5000 }, prepare };

export default [
  {
    ...row,
    says: 'Always allow “Padaria Estrela” for Luna',
    command: ({ child, listed, entry }) => ruleShop(child.id, { ...bakery, listed, entry }, 'allow'),
    onServer: async ({ child }) => (await child.state()).shops[0].tills.length - 1,
  },
  {
    ...row,
    says: 'Remove the rule on “Padaria Estrela” for Luna',
    command: ({ child, listed }) => ruleShop(child.id, { ...bakery, listed }, null),
    onServer: async ({ child }) => (await child.state()).shops.length === 0,
  },
];
