import { storedData } from '@pataca/server/features/privacy/stored-data';
import { fullRequests } from '@pataca/server/features/requests/request.view';
import { statement } from '@pataca/server/features/statement/statement';
import { connectToDatabase } from '@pataca/server/platform/database/connect';
import { ReadSql } from '@pataca/server/platform/database/postgres/read-sql';
import { listOf } from '@pataca/server/platform/database/query';
import { expect, onTestFinished, test } from 'vitest';

import { newId } from '../support/api';
import { newDatabase } from '../support/database';
import { serverForFile } from '../support/servers';

const server = serverForFile();

const onPostgres = test.runIf(process.env.STORAGE === 'postgres');

async function planOnEmptyDatabase({ plan }) {
  // The file's own database has statistics from earlier files.
  const database = await newDatabase();
  const sequelize = await connectToDatabase(database.url, 1);
  onTestFinished(() => sequelize.close().then(database.drop));
  const { sql, values } = new ReadSql(plan);
  const [rows] = await sequelize.query(`EXPLAIN ${sql}`, { bind: [JSON.stringify([values])] });
  return rows.map((row) => row['QUERY PLAN']);
}

onPostgres(
  "a plan made on an empty database finds a child's changes without reading other children's rows",
  async () => {
    const plan = await planOnEmptyDatabase(server.services.serviceOf(statement).changesSince(newId(), 0));
    const byChild = plan.filter((line) => line.includes('"childId" ='));

    expect(byChild.length).toBeGreaterThan(5);
    expect(byChild.filter((line) => line.includes('Filter:'))).toEqual([]);
  },
);

onPostgres(
  'a page of requests and the count of what is stored read no row only to pass over it',
  async () => {
    const childId = newId();
    const page = (where) =>
      fullRequests(
        { childId, listed: true, position: { lt: 9 }, ...where },
        { orderBy: 'position', descending: true, limit: 5 },
      );
    const plan = await planOnEmptyDatabase(
      listOf([page(), page({ status: 'approved' }), storedData(childId)]),
    );

    expect(plan.filter((line) => line.includes('Filter:'))).toEqual([]);
  },
);
