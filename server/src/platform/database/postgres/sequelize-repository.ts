import {
  col,
  fn,
  Op,
  UniqueConstraintError,
  type Model as Instance,
  type ModelStatic,
  type Sequelize,
  type WhereOptions,
} from 'sequelize';

import type { Repository } from '../database';
import type { Model } from '../model';
import { conditionsOf } from '../query';

function whereOf(where: object): WhereOptions {
  const tests = conditionsOf(where).map(({ column, operator, operand }) => ({
    [column]: { [Op[operator]]: (operand as { value: unknown }).value },
  }));
  return { [Op.and]: tests };
}

export function sequelizeRepository<Row extends object, NewRow extends object>(
  sequelize: Sequelize,
  { name, columns, primaryKey, readable }: Model<Row, NewRow>,
): Repository<Row, NewRow> {
  // Models share their column objects, and Sequelize writes to the ones that it is given.
  const attributes = Object.fromEntries(
    Object.entries(columns).map(([column, type]) => [column, { ...type }]),
  );
  const rows: ModelStatic<Instance> = sequelize.models[name] ?? sequelize.define(name, attributes);
  const keyOf = (row: Instance): WhereOptions =>
    Object.fromEntries(primaryKey.map((column) => [column, row.get(column)]));

  return {
    async insert(row) {
      try {
        await rows.create({ ...(row as object) }, { returning: false });
        return true;
      } catch (error) {
        if (error instanceof UniqueConstraintError) return false;
        throw error;
      }
    },
    async update(where, fields) {
      await rows.update(fields, { where: whereOf(where) });
    },
    async remove(where) {
      await rows.destroy({ where: whereOf(where) });
    },
    async increment(where, column) {
      await rows.increment(column, { where: whereOf(where) });
    },
    claim: (where, fields, { orderBy, descending, limit }) =>
      sequelize.transaction(async (transaction) => {
        const found = await rows.findAll({
          attributes: readable,
          where: whereOf(where),
          order: orderBy && [[orderBy, descending ? 'DESC' : 'ASC']],
          limit,
          lock: true,
          skipLocked: true,
          transaction,
        });
        if (found.length > 0)
          await rows.update(fields, { where: { [Op.or]: found.map(keyOf) }, transaction });
        return found.map((row) => row.get() as Row);
      }),
    async bytes(where, column, start, length) {
      const part = fn('substring', col(column), start + 1, length);
      const row = await rows.findOne({ attributes: [[part, 'part']], where: whereOf(where) });
      return row && (row.get('part') as Buffer);
    },
  };
}
