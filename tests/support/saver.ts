import { newId } from './api';
import { newCardHolder } from './card-holder';

/** Such as `2027-01-04 06:00`, in São Paulo. A date alone is its noon. */
export const instantOf = (time) => new Date(`${`${time} 12:00`.slice(0, 16).replace(' ', 'T')}:00-03:00`);

/** A card holder with R$50, made on Friday 1 January 2027 unless `on` says otherwise. */
export async function newSaver(server, { on = '2027-01-01', ...options } = {}) {
  server.clock.set(instantOf(on));
  const family = await newCardHolder(server, { birthDate: '2018-03-01', ...options });
  const { guardian, child } = family;
  const catchUp = () => server.services.dueWork.catchUp();

  /** Gives the reply, with calls on the new item. */
  const adder =
    (list, usual) =>
    async (fields, who = guardian) => {
      const id = fields?.id ?? newId();
      const path = `/${list}/${id}`;
      return {
        ...(await who.post(`/${list}`, { id, childId: child.id, ...usual, ...fields })),
        id,
        state: async () => (await child.get('/me')).child[list].find((item) => item.id === id),
        edit: (edits, editor = who) => editor.patch(path, edits),
        end: (ender = who) => ender.delete(path),
      };
    };

  return {
    ...family,
    catchUp,
    addAllowance: adder('allowances', { amountCents: 2000, every: 'week', day: 1 }),
    addGoal: adder('goals', { name: 'Bicicleta', targetCents: 30_000 }),
    addTask: adder('tasks', { title: 'Arrumar a cama', rewardCents: 300, repeat: 'day' }),
    move: (goal, amountCents, id = newId()) => guardian.post(`/goals/${goal.id}/moves`, { id, amountCents }),
    /** Oldest first, each as its origin and amount. */
    movesOf: async (goal) =>
      (await guardian.get(`/goals/${goal.id}/moves`)).moves
        .map(({ origin, amountCents }) => `${origin} ${amountCents}`)
        .reverse(),
    ask: (kind, fields) => child.post('/requests', { id: newId(), kind, ...fields }),
    statusOf: async ({ id }) => (await guardian.get(`/requests/${id}`)).request.status,
    /** Moves the clock and lets due work run. The guardian stays signed in over steps of under 30 days. */
    async goTo(time) {
      server.clock.set(instantOf(time));
      await guardian.get('/me');
      await catchUp();
    },
    /** The standing payments, oldest first, each as its origin and amount. */
    payments: async () =>
      (await child.get(`/statement?childId=${child.id}&limit=200`)).entries
        .filter(({ transfer }) => ['allowance', 'bonus'].includes(transfer?.origin))
        .map(({ transfer }) => `${transfer.origin} ${transfer.amountCents}`)
        .reverse(),
  };
}
