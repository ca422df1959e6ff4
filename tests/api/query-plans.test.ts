import { statement } from '@pataca/server/features/statement/statement';
import { connectToDatabase } from '@pataca/server/platform/database/connect';
import { ReadSql } from '@pataca/server/platform/database/postgres/read-sql';
import { expect, onTestFinished, test } from 'vitest';

import { newId } from '../support/api';
import { newDatabase } from '../support/database';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test.runIf(process.env.STORAGE === 'postgres')(
  "a plan made on an empty database finds a child's changes without reading other children's rows",
  async () => {
    // The file's own database has statistics from earlier files.
    const database = await newDatabase();
    const sequelize = await connectToDatabase(database.url, 1);
    onTestFinished(() => sequelize.close().then(database.drop));
    const { sql, values } = new ReadSql(server.services.serviceOf(statement).changesSince(newId(), 0).plan);
    const [rows] = await sequelize.query(`EXPLAIN ${sql}`, { bind: [JSON.stringify([values])] });
    const byChild = rows.map((row) => row['QUERY PLAN']).filter((line) => line.includes('"childId" ='));

    expect(byChild.length).toBeGreaterThan(5);
    expect(byChild.filter((line) => line.includes('Filter:'))).toEqual([]);
  },
);
