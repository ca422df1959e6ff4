import { connectToDatabase } from './database/connect';
import { migrateDatabase } from './database/migrator';
import { runCommand } from './run-command';
import { databaseSettings, readSettings } from './settings';

runCommand(async () => {
  const sequelize = await connectToDatabase(readSettings(databaseSettings).DATABASE_URL);
  const applied = await migrateDatabase(sequelize);
  await sequelize.close();
  console.log(applied.length > 0 ? `Applied ${applied.join(', ')}` : 'The database is up to date');
});
