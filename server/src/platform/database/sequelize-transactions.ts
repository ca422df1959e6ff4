import { UniqueConstraintError, type Sequelize } from 'sequelize';

import type { Transactions } from './transactions';

export function sequelizeTransactions(sequelize: Sequelize): Transactions {
  return {
    async run(work) {
      try {
        return await sequelize.transaction(work);
      } catch (error) {
        // Calls that share no lock can race for one id. The loser runs again and then sees the winner's row.
        if (error instanceof UniqueConstraintError) return sequelize.transaction(work);
        throw error;
      }
    },
    ping: () => sequelize.authenticate(),
  };
}
