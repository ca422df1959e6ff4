import { migrateDatabase } from './migrations/migrator';
import { connectToDatabase } from './platform/database/connect';
import { runCommand } from './platform/run-command';
import { databaseSettings, readSettings } from './settings';

runCommand(async () => {
  const sequelize = await connectToDatabase(readSettings(databaseSettings).DATABASE_URL);
  const applied = await migrateDatabase(sequelize);
  await sequelize.close();
  console.log(applied.length > 0 ? `Applied ${applied.join(', ')}` : 'The database is up to date');
});
