import { indexLongHistories } from './features/search/index-ahead';
import { migrateDatabase } from './migrations/migrator';
import { connectToDatabase } from './platform/database/connect';
import { createLog } from './platform/log';
import { runCommand } from './platform/run-command';
import { openPostgresStorage } from './postgres-storage';
import { databaseSettings, readSettings } from './settings';

runCommand(async () => {
  const url = readSettings(databaseSettings).DATABASE_URL;
  const sequelize = await connectToDatabase(url);
  const applied = await migrateDatabase(sequelize);
  await sequelize.close();
  console.log(applied.length > 0 ? `Applied ${applied.join(', ')}` : 'The database is up to date');

  const storage = await openPostgresStorage(url, createLog('error'));
  await indexLongHistories(storage.database).finally(() => storage.close());
});
